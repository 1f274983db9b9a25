import { signUrl, type UrlSigner } from '../../http/signed-urls';

interface DocumentUrls {
  zip_url: string | null;
  pdf_url: string | null;
  court_bundle_url: string | null;
}

export const NO_DOCUMENT_URLS: DocumentUrls = { zip_url: null, pdf_url: null, court_bundle_url: null };

/** Grants one resource of the whole pack, such as `media/0`. Give it to the pack's owner only. */
export function signPackUrl(signer: UrlSigner, packId: string, resource: string): string {
  return signUrl(signer, `/downloads/packs/${packId}/${resource}`);
}

export function signDocumentUrls(signer: UrlSigner, kind: 'packs' | 'collections', id: string): DocumentUrls {
  const basePath = `/downloads/${kind}/${id}`;
  return {
    zip_url: signUrl(signer, `${basePath}/pack.zip`),
    pdf_url: signUrl(signer, `${basePath}/report.pdf`),
    court_bundle_url: signUrl(signer, `${basePath}/court-bundle.zip`),
  };
}

import { type CollectionDetail, findGeneralUrl, type Link, type PackDetail } from '@photo-proof/api';
import type { UserServices } from '../session/user-services';

export type DocumentUrls = Pick<PackDetail, 'pdf_url' | 'zip_url' | 'court_bundle_url'>;

/** A pack or a collection: both have links, a PDF, a zip and a court bundle. */
export interface ShareSource {
  id: string;
  name: string | null;
  links: Link[];
  /** Creates a link without a label that shows everything. */
  createGeneralLink: () => Promise<Link>;
  /** Signed URLs expire after 15 minutes, so each use loads new ones. */
  loadDocumentUrls: () => Promise<DocumentUrls>;
  refresh: () => Promise<unknown>;
}

export function createPackShareSource(
  { api, getPackDetail }: UserServices,
  { id, title, links }: PackDetail,
): ShareSource {
  return {
    id,
    name: title,
    links,
    createGeneralLink: () => api.createPackLink(id, { capture_indexes: null }),
    loadDocumentUrls: () => api.getPack(id),
    refresh: getPackDetail(id).refresh,
  };
}

export function createCollectionShareSource(
  { api, collections }: UserServices,
  { id, name, links }: CollectionDetail,
  refreshDetail: () => Promise<void>,
): ShareSource {
  return {
    id,
    name,
    links,
    createGeneralLink: () => collections.createLink(id, {}),
    loadDocumentUrls: () => api.getCollection(id),
    refresh: () => Promise.all([refreshDetail(), collections.refresh()]),
  };
}

/** Creates the link if the source has none. */
export async function getGeneralUrl(source: ShareSource): Promise<string> {
  const existingUrl = findGeneralUrl(source.links);
  if (existingUrl !== null) return existingUrl;
  const link = await source.createGeneralLink();
  await source.refresh();
  return link.verify_url;
}

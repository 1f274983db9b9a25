import { getPaperSize } from '@photo-proof/api';
import { AppError } from '../../errors/app-error';
import type { DocumentUrls, ShareSource } from '../links/share-source';

/** A newly signed URL, for the paper size of the phone's region. */
export async function loadDocumentUrl(source: ShareSource, field: keyof DocumentUrls): Promise<string> {
  const url = (await source.loadDocumentUrls())[field];
  if (url === null) throw new AppError('pack_not_found', `${field} of ${source.id} is null`);
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return `${url}&paper=${getPaperSize(locale)}`;
}

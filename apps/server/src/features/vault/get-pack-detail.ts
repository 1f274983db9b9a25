import { findGeneralUrl, type PackDetail, type VaultCapture } from '@photo-proof/api';
import type { CaptureRecord, Pack } from '@photo-proof/protocol';
import type { Dependencies } from '../../dependencies';
import type { UrlSigner } from '../../http/signed-urls';
import { findPendingArchivalCheckout } from '../billing/find-pending-checkout';
import { listLinks } from '../links/list-links';
import { findPackTown } from '../maps/find-pack-town';
import { createPackNotFoundError } from '../packs/pack-errors';
import { NO_DOCUMENT_URLS, signDocumentUrls, signPackUrl } from '../shares/owner-urls';
import { selectPackSummaries, toPackSummary } from './pack-summary';

const EXPIRED_PACK_DETAILS = {
  captures: [],
  layer_results: [],
  verdict: null,
  warnings: [],
  verify_url: null,
  links: [],
  nearest_town: null,
  map_url: null,
  pending_payment: null,
  ...NO_DOCUMENT_URLS,
};

function toVaultCapture(signer: UrlSigner, packId: string, record: CaptureRecord): VaultCapture {
  const isPhoto = record.kind === 'photo';
  return {
    record,
    original_url: signPackUrl(signer, packId, `media/${record.index}`),
    preview_url: isPhoto ? signPackUrl(signer, packId, `previews/${record.index}`) : null,
    thumbnail_url: isPhoto ? signPackUrl(signer, packId, `thumbnails/${record.index}`) : null,
  };
}

export async function getPackDetail(
  dependencies: Dependencies,
  userId: string,
  packId: string,
): Promise<PackDetail> {
  const row = await selectPackSummaries(dependencies, userId)
    .select(['pack_json', 'verdict', 'warnings'])
    .where('id', '=', packId)
    .executeTakeFirstOrThrow(() => createPackNotFoundError(packId));
  const summary = toPackSummary(dependencies, row);
  if (!row.is_live) return { ...summary, ...EXPIRED_PACK_DETAILS };

  const pack = JSON.parse(row.pack_json!) as Pack;
  const records = pack.captures.filter((record) => record !== null);
  const [links, nearestTown, pendingPayment] = await Promise.all([
    listLinks(dependencies, { pack_id: packId }),
    findPackTown(dependencies, pack),
    findPendingArchivalCheckout(dependencies, userId, packId),
  ]);

  return {
    ...summary,
    captures: records.map((record) => toVaultCapture(dependencies, packId, record)),
    layer_results: pack.evidence.layer_results,
    verdict: row.verdict,
    warnings: row.warnings ?? [],
    verify_url: findGeneralUrl(links),
    links,
    nearest_town: nearestTown,
    map_url: records.some((record) => record.lat !== null)
      ? signPackUrl(dependencies, packId, 'map.png')
      : null,
    pending_payment: pendingPayment,
    ...signDocumentUrls(dependencies, 'packs', packId),
  };
}

import { getKeyFingerprint, type Pack } from '@photo-proof/protocol';
import { describeCaptureCounts, getPackTitle } from '@photo-proof/protocol/presentation';
import type { Share } from '../shares/share';

export function getShareTitle(share: Share): string {
  return share.collection?.name ?? getPackTitle(share.packs[0]!.pack.manifest);
}

/** "9 photos and 1 video; 2 more not shown". */
export function describeContents({ captures }: Pack): string {
  const redactedCount = captures.filter((record) => record === null).length;
  return describeCaptureCounts(captures) + (redactedCount > 0 ? `; ${redactedCount} more not shown` : '');
}

/** What ties a printed document to one `pack.json`. */
export function listIdentifiers({ manifest, seal, evidence }: Pack): [label: string, value: string][] {
  return [
    ['Pack ID', manifest.pack_id],
    ['Manifest SHA-256', seal.manifest_sha256],
    ['Server key fingerprint', seal.server_key_id],
    ['Phone key fingerprint', getKeyFingerprint(evidence.device_key.public_key_spki)],
    ['Versions', `Protocol ${manifest.protocol}, app ${manifest.app_version ?? 'not recorded'}`],
  ];
}

import { getKeyFingerprint, type Pack } from '@photo-proof/protocol';
import { formatCount, formatList } from '@photo-proof/protocol/presentation';
import type { Share } from '../shares/share';

export function getPackTitle(pack: Pack): string {
  return pack.manifest.title?.trim() || 'Untitled pack';
}

export function getShareTitle(share: Share): string {
  return share.collection?.name ?? getPackTitle(share.packs[0]!.pack);
}

/** "9 photos and 1 video; 2 more not shown". */
export function describeContents({ captures }: Pack): string {
  const shownCounts = ['photo', 'video'].flatMap((kind) => {
    const count = captures.filter((record) => record?.kind === kind).length;
    return count > 0 ? [formatCount(count, kind)] : [];
  });
  const redactedCount = captures.filter((record) => record === null).length;
  return formatList(shownCounts) + (redactedCount > 0 ? `; ${redactedCount} more not shown` : '');
}

export function describeUnavailablePacks(count: number): string {
  const subject = count === 1 ? 'One pack of this collection is' : `${count} packs of this collection are`;
  return `${subject} no longer available`;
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

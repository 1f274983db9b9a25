import {
  getMediaPath,
  verifyPack,
  type CaptureRecord,
  type FileDigest,
  type TrustDocument,
} from '@photo-proof/protocol';
import {
  getCaptureLabel,
  getSignedCaptureStatus,
  type SignedCaptureStatus,
  type VerifiedPack,
} from '@photo-proof/protocol/presentation';
import pLimit from 'p-limit';
import type { Dependencies } from '../../dependencies';
import { getPackPathPrefix } from '../bundles/file-names';
import { hashStoredFile } from '../files/hash-stored-file';
import { getOriginalKey } from '../files/storage-keys';
import { findPackTown } from '../maps/find-pack-town';
import type { Share, SharedPack } from '../shares/share';
import { loadTrustDocument } from '../trust/trust-document';

const HASH_CONCURRENCY = 4;

/** A capture that the share shows. A redacted one is never an exhibit. */
export interface Exhibit {
  packId: string;
  sealedAt: string;
  record: CaptureRecord;
  /** "3", or "2-3" in a collection's second pack. It follows the ordinal, so redaction does not renumber. */
  number: string;
  /** "Photo 3". */
  label: string;
  /** In the zip and the court bundle. */
  path: string;
  status: SignedCaptureStatus;
}

export interface CheckedPack extends SharedPack, VerifiedPack {
  exhibits: Exhibit[];
}

export interface CheckedShare extends Share {
  packs: CheckedPack[];
  trustDocument: TrustDocument;
  checkedAt: Date;
}

async function hashStoredFiles(
  { storage }: Dependencies,
  { id, pack }: SharedPack,
): Promise<Map<string, FileDigest>> {
  const files = new Map<string, FileDigest>();
  await pLimit(HASH_CONCURRENCY).map(pack.captures, async (record) => {
    const digest = record && (await hashStoredFile(storage, getOriginalKey(id, record)));
    if (digest) files.set(getMediaPath(record), digest);
  });
  return files;
}

function listExhibits(share: Share, packIndex: number, { pack, report }: VerifiedPack): Exhibit[] {
  return report.captures.flatMap((capture): Exhibit[] => {
    const { ordinal } = capture;
    const record = pack.captures[ordinal - 1];
    if (!record) return [];
    return [
      {
        packId: share.packs[packIndex]!.id,
        sealedAt: pack.seal.sealed_at,
        record,
        number: share.collection ? `${packIndex + 1}-${ordinal}` : String(ordinal),
        label: getCaptureLabel(record.kind, ordinal),
        path: getPackPathPrefix(share, packIndex) + getMediaPath(record),
        status: getSignedCaptureStatus(capture, report),
      },
    ];
  });
}

/** Hashes every stored file now and runs the verifier. No result that was stored at the seal is used. */
export async function verifyShare(dependencies: Dependencies, share: Share): Promise<CheckedShare> {
  const trustDocument = await loadTrustDocument(dependencies);
  const packs: CheckedPack[] = [];
  for (const [packIndex, sharedPack] of share.packs.entries()) {
    const { pack } = sharedPack;
    const report = await verifyPack({
      pack,
      trustDocument,
      files: await hashStoredFiles(dependencies, sharedPack),
    });
    packs.push({
      ...sharedPack,
      report,
      nearestTown: await findPackTown(dependencies, pack),
      exhibits: listExhibits(share, packIndex, { pack, report }),
    });
  }
  return { ...share, packs, trustDocument, checkedAt: dependencies.clock.now() };
}

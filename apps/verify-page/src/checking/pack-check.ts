import type { LinkedPack } from '@photo-proof/api';
import {
  getCaptureStatus,
  getMediaPath,
  type CaptureRecord,
  type FileDigest,
  type FileDigests,
  type Pack,
  type VerificationReport,
} from '@photo-proof/protocol';
import {
  getCaptureLabel,
  getPackTitle,
  getSignedCaptureStatus,
  type SignedCaptureStatus,
} from '@photo-proof/protocol/presentation';
import { computed, signal, type ReadonlySignal, type Signal } from '@preact/signals';
import type { PackSource } from '../sources/report-source';
import type { FileCheck } from './file-check';
import type { FileStore } from './file-store';
import { PageError } from './page-error';

export type PendingStatus = 'checking' | 'not_checked';

export type CaptureCheckStatus = SignedCaptureStatus | PendingStatus;

export interface CaptureCheck {
  record: CaptureRecord;
  ordinal: number;
  label: string;
  packTitle: string;
  sealedAt: string;
  link: LinkedPack | null;
  file: FileCheck | undefined;
  status: ReadonlySignal<CaptureCheckStatus>;
}

export interface PackCheck {
  pack: Pack;
  title: string;
  link: LinkedPack | null;
  files: Map<string, FileCheck>;
  /** Without the redacted ones. */
  captures: CaptureCheck[];
  /** May have been made before the files were read: its `hash` layer and its verdict mean nothing. */
  signatureReport: Signal<VerificationReport | null>;
  report: Signal<VerificationReport | null>;
  /** The status of everything that has no result yet. */
  pendingStatus: ReadonlySignal<PendingStatus>;
}

export function createPackCheck(
  source: PackSource,
  fileStore: FileStore,
  pendingStatus: ReadonlySignal<PendingStatus>,
): PackCheck {
  const { pack, link } = source;
  const title = getPackTitle(pack.manifest);
  const signatureReport = signal<VerificationReport | null>(null);
  const files = new Map(
    [...source.files].map(([path, file]) => [
      path,
      fileStore.getFileCheck(file, isVideoPath(path) ? 'video' : 'photo'),
    ]),
  );

  function createCaptureCheck(record: CaptureRecord, ordinal: number): CaptureCheck {
    const file = files.get(getMediaPath(record));
    const status = computed(() => {
      if (!signatureReport.value) return pendingStatus.value;
      if (file && !file.digest.value && !file.hasReadFailed.value) return pendingStatus.value;
      const hashStatus = getCaptureStatus(pack, ordinal, file?.digest.value ?? undefined);
      return getSignedCaptureStatus({ index: record.index, status: hashStatus }, signatureReport.value);
    });
    const label = getCaptureLabel(record.kind, ordinal);
    return { record, ordinal, label, packTitle: title, sealedAt: pack.seal.sealed_at, link, file, status };
  }

  const captures = pack.captures.flatMap((record, position) =>
    record ? [createCaptureCheck(record, position + 1)] : [],
  );
  return { pack, title, link, files, captures, signatureReport, report: signal(null), pendingStatus };
}

/** Videos go first, so that the longest downloads do not end last. Never rejects. */
export async function readFiles({ files }: PackCheck): Promise<void> {
  const orderedFiles = [...files].sort(
    ([left], [right]) => Number(isVideoPath(right)) - Number(isVideoPath(left)),
  );
  await Promise.all(orderedFiles.map(([, file]) => file.loadDigest()));
}

/** Leaves out the files that could not be read. */
export function collectDigests({ files, captures }: PackCheck): FileDigests {
  const digests = new Map<string, FileDigest>();
  for (const [path, file] of files) {
    if (file.digest.value) {
      digests.set(path, file.digest.value);
    } else if (captures.every((capture) => capture.file !== file)) {
      // Leaving this one out would turn a failure into a pass.
      throw new PageError('unreadable_file', `${path} has no record and cannot be read`);
    }
  }
  return digests;
}

function isVideoPath(path: string): boolean {
  return path.endsWith('.mp4');
}

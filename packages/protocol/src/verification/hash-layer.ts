import { hashCanonicalJson } from '../encoding/hashes';
import { getCaptureLabel } from '../presentation/capture-label';
import { formatList } from '../presentation/format-list';
import { type CaptureRecord, getMediaPath } from '../schemas/capture-record';
import type { Pack } from '../schemas/pack';
import { createCheck } from './create-check';
import type { CaptureResult, CaptureStatus, CheckResult, FileDigest, FileDigests } from './report';

type PackContents = Pick<Pack, 'manifest' | 'captures'>;

export interface HashLayerOutcome {
  checks: CheckResult[];
  captures: CaptureResult[];
}

export function checkHashLayer(pack: PackContents, files: FileDigests): HashLayerOutcome {
  const outcomes = pack.captures.map((record, position) =>
    checkCapture(pack, position + 1, record ? files.get(getMediaPath(record)) : undefined),
  );
  return {
    checks: [
      checkCaptureCount(pack),
      ...outcomes.flatMap(({ checks }) => checks),
      checkUnrecordedFiles(pack, files),
      ...(pack.captures.every((record) => record === null) ? [ALL_REDACTED_CHECK] : []),
    ],
    captures: outcomes.map(({ result }) => result),
  };
}

/** The part of the layer that needs no files. */
export function checkRecordHashes(pack: PackContents): CheckResult[] {
  return [
    checkCaptureCount(pack),
    ...pack.captures.flatMap((record, position) => (record ? [checkRecord(pack, record, position + 1)] : [])),
  ];
}

/** The result for one capture, for callers that show it before the other files are hashed. */
export function getCaptureStatus(
  pack: PackContents,
  ordinal: number,
  file: FileDigest | undefined,
): CaptureStatus {
  return checkCapture(pack, ordinal, file).result.status;
}

const ALL_REDACTED_CHECK: CheckResult = {
  id: 'captures.shown',
  status: 'absent',
  expected: 'at least 1',
  actual: '0',
  detail: 'No capture is shown, so no file could be checked.',
};

function checkCapture(
  pack: PackContents,
  ordinal: number,
  file: FileDigest | undefined,
): { result: CaptureResult; checks: CheckResult[] } {
  const record = pack.captures[ordinal - 1];
  if (!record) return { result: { ordinal, index: null, status: 'redacted' }, checks: [] };

  const recordCheck = checkRecord(pack, record, ordinal);
  const fileChecks = checkFile(record, ordinal, file);
  let status: CaptureStatus = 'unchanged';
  if (recordCheck.status === 'fail') status = 'record_changed';
  else if (!file) status = 'not_supplied';
  else if (fileChecks.some((check) => check.status === 'fail')) status = 'file_changed';
  return { result: { ordinal, index: record.index, status }, checks: [recordCheck, ...fileChecks] };
}

function checkCaptureCount({ manifest, captures }: PackContents): CheckResult {
  return createCheck({
    id: 'captures.count',
    expected: String(manifest.captures.length),
    actual: String(captures.length),
    passDetail: 'No capture was added to the pack or removed from it.',
    failDetail: 'A capture was added to the pack or removed from it.',
  });
}

function checkRecord({ manifest }: PackContents, record: CaptureRecord, ordinal: number): CheckResult {
  const label = getCaptureLabel(record.kind, ordinal);
  return createCheck({
    id: `capture.${record.index}.record`,
    expected: manifest.captures[ordinal - 1] ?? 'no record',
    actual: hashCanonicalJson(record),
    passDetail: `The time, place and caption of ${label} are as the pack lists them.`,
    failDetail: `The details of ${label}, such as its time, place or caption, were changed.`,
  });
}

function checkFile(record: CaptureRecord, ordinal: number, file: FileDigest | undefined): CheckResult[] {
  const label = getCaptureLabel(record.kind, ordinal);
  const hashCheck = { id: `capture.${record.index}.sha256`, expected: record.sha256 };
  if (!file) {
    const detail = `${label} could not be checked, because its file was not available.`;
    return [{ ...hashCheck, status: 'absent', actual: 'not supplied', detail }];
  }
  return [
    createCheck({
      ...hashCheck,
      actual: file.sha256,
      passDetail: `${label} matches its recorded fingerprint.`,
      failDetail: `${label} is different from the one that was sealed.`,
    }),
    createCheck({
      id: `capture.${record.index}.bytes`,
      expected: String(record.bytes),
      actual: String(file.bytes),
      passDetail: `${label} has its recorded size.`,
      failDetail: `${label} has a different file size.`,
    }),
  ];
}

function checkUnrecordedFiles({ captures }: PackContents, files: FileDigests): CheckResult {
  const recordedPaths = new Set(captures.flatMap((record) => (record ? [getMediaPath(record)] : [])));
  const unrecordedPaths = [...files.keys()].filter((path) => !recordedPaths.has(path)).sort();
  return createCheck({
    id: 'files.unrecorded',
    expected: 'files without a record []',
    actual: `files without a record [${unrecordedPaths.join(', ')}]`,
    passDetail: 'No other file is presented as part of the pack.',
    failDetail: `The pack has no record of ${formatList(unrecordedPaths)}.`,
  });
}

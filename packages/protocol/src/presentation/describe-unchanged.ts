import type { CaptureRecord } from '../schemas/capture-record';
import { getCaptureClock } from '../verification/capture-clock';
import { describeCaptureCounts } from './describe-pack';
import { formatList } from './format-list';
import { formatDate } from './format-time';
import { isLayerPassing, type VerifiedPack } from './verified-pack';

interface LocalTime {
  time: string;
  utcOffsetMinutes: number;
}

/** For packs whose verdicts are all `verified` or `caution`. */
export function describeUnchanged(packs: VerifiedPack[]): string {
  const records = packs.flatMap(getShownRecords);
  const subject = describeSubject(records);

  // Only the phone asserts time and position, so an unattested phone gets only what the server saw.
  if (!packs.every(({ report }) => isLayerPassing(report, 'device_attest'))) {
    const phone =
      packs.length === 1 ? 'The phone and its app' : 'For at least one pack, the phone and its app';
    return `${subject} sealed ${describePeriod(packs.map(getSealTime))}. ${phone} could not be confirmed as genuine.`;
  }

  return `${subject} taken ${describePeriod(packs.flatMap(getCaptureTimes))}${describeTowns(packs)}.`;
}

function describeSubject(records: CaptureRecord[]): string {
  const [first, second] = records;
  if (!second) return `This ${first?.kind} is unchanged since it was`;
  const isOneOfEach = records.length === 2 && first?.kind !== second.kind;
  return `${isOneOfEach ? 'This photo and video' : `These ${describeCaptureCounts(records)}`} are unchanged since they were`;
}

/** ", near Denver", or ", 7 of them near Denver" if the others have no position or no town. */
function describeTowns(packs: VerifiedPack[]): string {
  const packsWithTown = packs.filter(({ nearestTown }) => nearestTown);
  const locatedCount = packsWithTown.flatMap(getShownRecords).filter(({ lat }) => lat !== null).length;
  if (locatedCount === 0 || packs.some(hasUnreliableLocation)) return '';

  const towns = new Set(packs.flatMap(({ nearestTown }) => nearestTown ?? []));
  const scope = locatedCount < packs.flatMap(getShownRecords).length ? `${locatedCount} of them ` : '';
  return `, ${scope}near ${formatList([...towns])}`;
}

function describePeriod(times: LocalTime[]): string {
  const dates = times
    .sort((left, right) => Date.parse(left.time) - Date.parse(right.time))
    .map(({ time, utcOffsetMinutes }) => formatDate(time, utcOffsetMinutes));
  return dates[0] === dates.at(-1) ? `on ${dates[0]}` : `between ${dates[0]} and ${dates.at(-1)}`;
}

function getShownRecords({ pack }: VerifiedPack): CaptureRecord[] {
  return pack.captures.filter((record) => record !== null);
}

function getSealTime(verifiedPack: VerifiedPack): LocalTime {
  const utcOffsetMinutes = getShownRecords(verifiedPack).at(-1)?.utc_offset_minutes ?? 0;
  return { time: verifiedPack.pack.seal.sealed_at, utcOffsetMinutes };
}

function getCaptureTimes(verifiedPack: VerifiedPack): LocalTime[] {
  const sealedAt = verifiedPack.pack.seal.sealed_at;
  return getShownRecords(verifiedPack).flatMap((record) => {
    const { status, serverTime } = getCaptureClock(record, sealedAt);
    const exactTime = status === 'confirmed' ? record.captured_at : serverTime;
    const times = exactTime ? [exactTime] : [record.clock_synced_at, sealedAt];
    return times.map((time) => ({ time, utcOffsetMinutes: record.utc_offset_minutes }));
  });
}

function hasUnreliableLocation({ report }: VerifiedPack): boolean {
  return report.warnings.some(({ code, lowers_verdict }) => code.startsWith('location_') && lowers_verdict);
}

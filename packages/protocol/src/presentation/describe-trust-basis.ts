import type { CheckResult } from '../verification/report';
import { formatDuration, formatLocalTime } from './format-time';
import { isLayerPassing, type VerifiedPack } from './verified-pack';

export interface TrustBasis {
  /** What the reader's own machine computed. */
  proved: string[];
  /** What only the server asserts. */
  serverAsserted: string[];
  notProved: string[];
}

/** The server requests a token at the seal. A longer delay leaves room for a backdated `sealed_at`. */
const MAX_TIMESTAMP_DELAY_MS = 10 * 60_000;

const NOT_PROVED = [
  'That the scene was not staged, or that it is not a photo of a screen or a print.',
  'Who held the phone, or whose fingerprint or face was used.',
  'That the phone’s position was right, or that its owner’s name, notes and captions are true.',
];

/** Lists a fact only if its checks passed in `report`. */
export function describeTrustBasis({ pack, report }: VerifiedPack): TrustBasis {
  // Without a valid seal, anyone could have made up the pack together with its hashes and keys.
  if (!isLayerPassing(report, 'server')) return { proved: [], serverAsserted: [], notProved: NOT_PROVED };

  const isRealDevice = !report.warnings.some(({ code }) => code === 'development_root');
  const attestChecks = isRealDevice
    ? report.layers.filter(({ layer }) => layer === 'device_attest').flatMap(({ checks }) => checks)
    : [];
  const proved = selectFacts([
    [isLayerPassing(report, 'hash'), 'Every file shown is, byte for byte, the one that was sealed.'],
    [true, 'The seal was made with Photo Proof’s published key.'],
    [
      isLayerPassing(report, 'device_sign'),
      'One phone’s key signed every capture shown, with its time and place.',
    ],
    [
      areChecksPassing(attestChecks, 'chain.') && areChecksPassing(attestChecks, 'key.'),
      'That key was created by the official app, in the secure hardware of a locked phone.',
    ],
    [
      isRealDevice && isLayerPassing(report, 'biometric'),
      'A fingerprint or face approved the pack, enforced by secure hardware.',
    ],
  ]);
  const timestampFacts = report.timestamps.map(
    ({ authority, time }) =>
      `${authority} confirms that the seal existed by ${formatLocalTime(time)}. That time does not rest on Photo Proof’s word.`,
  );
  const googleFacts = selectFacts([
    [
      areChecksPassing(attestChecks, 'integrity.'),
      'That Google Play judged the phone and the app to be genuine.',
    ],
    [
      areChecksPassing(attestChecks, 'chain.revocation'),
      'That Google had not withdrawn the phone’s certificates.',
    ],
  ]);
  return {
    proved: [...proved, ...timestampFacts],
    serverAsserted: [...describeAssertedSealTime({ pack, report }), ...googleFacts],
    // The app relays the server's time unsigned, so a modified app can write any.
    notProved: isLayerPassing(report, 'device_attest')
      ? NOT_PROVED
      : [...NOT_PROVED, 'When the captures were taken, except that it was before the seal.'],
  };
}

function describeAssertedSealTime({ pack, report }: VerifiedPack): string[] {
  const [earliestTimestamp] = report.timestamps;
  if (!earliestTimestamp) return ['The time at which the pack was sealed.'];
  const delayMs = Date.parse(earliestTimestamp.time) - Date.parse(pack.seal.sealed_at);
  if (delayMs <= MAX_TIMESTAMP_DELAY_MS) return [];
  return [`That the pack was sealed about ${formatDuration(delayMs)} before its independent timestamp.`];
}

function areChecksPassing(checks: CheckResult[], idPrefix: string): boolean {
  const matchingChecks = checks.filter(({ id }) => id.startsWith(idPrefix));
  return matchingChecks.length > 0 && matchingChecks.every(({ status }) => status === 'pass');
}

function selectFacts(candidates: [isEstablished: boolean, fact: string][]): string[] {
  return candidates.filter(([isEstablished]) => isEstablished).map(([, fact]) => fact);
}

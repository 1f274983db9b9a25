import { describeShownCount } from '../presentation/capture-label';
import type { Verdict } from '../schemas/layer-result';
import type { Pack } from '../schemas/pack';
import type { TimestampOutcome } from '../timestamps/verify-timestamp-token';
import { getCaptureWarnings } from './capture-warnings';
import { createLayerReports, type LayerOutcomes } from './layer-reports';
import {
  INTEGRITY_LAYERS,
  type LayerReport,
  type Timestamp,
  type VerificationReport,
  type Warning,
} from './report';

interface Outcomes extends LayerOutcomes {
  timestamps: TimestampOutcome[];
}

export function createReport(pack: Pack, outcomes: Outcomes): VerificationReport {
  const layers = createLayerReports(outcomes);
  const warnings = [...getCaptureWarnings(pack), ...getPackWarnings(pack, outcomes)];
  // Without a valid seal, a genuine chain, or `server_sig` with its tokens, may be copied from another pack.
  const isSealValid = outcomes.serverChecks.every(({ status }) => status === 'pass');
  return {
    verdict: getVerdict(layers, warnings),
    layers,
    warnings,
    captures: outcomes.hash.captures,
    device: isSealValid ? outcomes.device.facts : null,
    timestamps: isSealValid ? listValidTimestamps(outcomes.timestamps) : [],
  };
}

function listValidTimestamps(outcomes: TimestampOutcome[]): Timestamp[] {
  return outcomes
    .filter((outcome) => outcome.isValid)
    .map(({ authority, time }) => ({ authority, time }))
    .sort((left, right) => Date.parse(left.time) - Date.parse(right.time));
}

function getVerdict(layers: LayerReport[], warnings: Warning[]): Verdict {
  const failedLayers = layers.filter(({ status }) => status === 'fail');
  if (failedLayers.some(({ layer }) => INTEGRITY_LAYERS.includes(layer))) return 'failed';
  if (layers.some(({ layer, status }) => layer === 'hash' && status === 'absent')) return 'incomplete';
  if (failedLayers.length > 0 || warnings.some(({ lowers_verdict }) => lowers_verdict)) return 'caution';
  return 'verified';
}

function getPackWarnings({ captures, evidence }: Pack, { device, timestamps }: Outcomes): Warning[] {
  const warnings: Warning[] = [];
  const shownCount = captures.filter((record) => record !== null).length;
  if (shownCount < captures.length) {
    const detail = `${describeShownCount(shownCount, captures.length)} The rest were not shared.`;
    warnings.push({ code: 'captures_redacted', detail, lowers_verdict: false });
  }
  if (evidence.revocation === null) {
    const detail =
      'Google’s list of withdrawn phone certificates was not available when the pack was sealed.';
    warnings.push({ code: 'revocation_unchecked', detail, lowers_verdict: false });
  }
  const invalidTimestamp = timestamps.find((outcome) => !outcome.isValid);
  if (invalidTimestamp) {
    const detail = `An independent timestamp in this pack is not valid (${invalidTimestamp.reason}).`;
    warnings.push({ code: 'timestamp_invalid', detail, lowers_verdict: true });
  }
  if (device.hasDevelopmentRoot) {
    warnings.push({
      code: 'development_root',
      detail: 'Simulated device. Not evidence.',
      lowers_verdict: true,
    });
  }
  return warnings;
}

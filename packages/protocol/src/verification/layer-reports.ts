import { MISSING_VERDICT_CHECK } from '../attestation/check-integrity-verdict';
import { formatCount } from '../presentation/format-list';
import type { LayerName } from '../schemas/layer-result';
import { createCheck } from './create-check';
import type { DeviceLayersOutcome } from './device-layers';
import type { HashLayerOutcome } from './hash-layer';
import type { CheckResult, LayerReport } from './report';

const MAX_DETAIL_SENTENCE_COUNT = 3;

// A detail is sealed into `layer_results` and outlives redaction: it must name no hash, time or position.
const PASS_DETAILS: Record<LayerName, string> = {
  hash: 'Every file matches the fingerprint that the pack records for it.',
  server: 'The service’s seal is genuine and covers this pack.',
  device_attest: 'The key is held in secure hardware, on a locked phone that runs the official app.',
  device_sign: 'One phone signed each capture and the pack as a whole.',
  biometric: 'A fingerprint or face enrolled on the phone confirmed this pack.',
};

export interface LayerOutcomes {
  hash: HashLayerOutcome;
  serverChecks: CheckResult[];
  device: DeviceLayersOutcome;
}

export function createLayerReports({ hash, serverChecks, device }: LayerOutcomes): LayerReport[] {
  const server = createLayerReport('server', serverChecks);
  const serverCheck = createCheck({
    id: 'server.status',
    expected: 'pass',
    actual: server.status,
    passDetail: 'The records about the phone are under the service’s seal.',
    failDetail: 'Without a valid seal, the records about the phone cannot be relied on.',
  });
  return [
    createLayerReport('hash', hash.checks),
    server,
    createLayerReport('device_attest', [serverCheck, ...device.attestChecks]),
    createLayerReport('device_sign', device.signChecks),
    createLayerReport('biometric', device.biometricChecks),
  ];
}

function createLayerReport(layer: LayerName, checks: CheckResult[]): LayerReport {
  for (const status of ['fail', 'absent'] as const) {
    const matchingChecks = checks.filter((check) => check.status === status);
    if (matchingChecks.length > 0) return { layer, status, detail: summarizeChecks(matchingChecks), checks };
  }
  return { layer, status: 'pass', detail: PASS_DETAILS[layer], checks };
}

function summarizeChecks(checks: CheckResult[]): string {
  // The protocol fixes this wording.
  if (checks.includes(MISSING_VERDICT_CHECK)) return 'attestation unavailable';
  const sentences = checks.slice(0, MAX_DETAIL_SENTENCE_COUNT).map(({ detail }) => detail);
  const omittedCount = checks.length - sentences.length;
  if (omittedCount > 0) sentences.push(`${formatCount(omittedCount, 'more check')} did not pass.`);
  return sentences.join(' ');
}

import {
  type CaptureResult,
  type CheckResult,
  getMediaPath,
  type LayerName,
  type LayerReport,
} from '@photo-proof/protocol';
import {
  CAPTURE_STATUS_TITLES,
  describeCaptureTime,
  describeDevice,
  describeLocation,
  describeTrustBasis,
  describeUnsealedDetails,
  formatLocalTime,
  getCaptureLabel,
  getCheckAuthority,
  getSignedCaptureStatus,
  LAYER_STATUS_TITLES,
  LAYER_TEXT,
  type VerifiedPack,
  WARNING_TITLES,
} from '@photo-proof/protocol/presentation';
import { formatFields, formatSection, indentLines, quoteText } from './text-layout';

const STATUS_COLUMN_WIDTH = 8;

export interface TextOptions {
  isVerbose: boolean;
}

export function formatPackSections(verifiedPack: VerifiedPack, options: TextOptions): string[] {
  const { report } = verifiedPack;
  const { proved, serverAsserted, notProved } = describeTrustBasis(verifiedPack);
  const unsealedNotice = describeUnsealedDetails(report);
  return [
    ...formatSection(
      'Warnings',
      report.warnings.map(({ code, detail }) => `! ${WARNING_TITLES[code]}. ${detail}`),
    ),
    ...formatSection('Pack', [
      ...(unsealedNotice ? [`! ${unsealedNotice}`] : []),
      ...formatPackFields(verifiedPack),
    ]),
    ...formatSection(
      'Captures',
      report.captures.flatMap((capture) => formatCapture(capture, verifiedPack)),
    ),
    ...formatSection(
      'Layers',
      report.layers.flatMap((layer) => formatLayer(layer, options)),
    ),
    ...formatSection('Proved on this computer', proved.map(formatBullet)),
    ...formatSection('Rests on Photo Proof’s word', serverAsserted.map(formatBullet)),
    ...formatSection('No check can prove', notProved.map(formatBullet)),
  ];
}

function formatPackFields({ pack: { manifest, seal }, report }: VerifiedPack): string[] {
  return formatFields({
    Title: quoteText(manifest.title),
    Note: quoteText(manifest.note),
    'Taken by': manifest.capturer_name && `${quoteText(manifest.capturer_name)} (self-declared)`,
    Phone: manifest.device_model,
    Security: describeDevice(report.device),
    Sealed: formatLocalTime(seal.sealed_at),
    'Pack id': manifest.pack_id,
    'Server key': seal.server_key_id,
  });
}

function formatCapture(capture: CaptureResult, { pack, report }: VerifiedPack): string[] {
  const { ordinal } = capture;
  const record = pack.captures[ordinal - 1];
  const statusTitle = CAPTURE_STATUS_TITLES[getSignedCaptureStatus(capture, report)];
  const heading = `${getCaptureLabel(record?.kind ?? null, ordinal)}: ${statusTitle}`;
  if (!record) return [heading];

  const time = describeCaptureTime(record, pack.seal.sealed_at);
  const fields = formatFields({
    Caption: quoteText(record.caption),
    Taken: time.note ? `${time.text}. ${time.note}` : time.text,
    Place: describeLocation(record),
    File: `${getMediaPath(record)}, ${record.bytes} bytes`,
    'SHA-256': record.sha256,
    Repeats: record.reference_sha256 ? `the photo with SHA-256 ${record.reference_sha256}` : null,
  });
  return [heading, ...indentLines(fields)];
}

function formatLayer({ layer, status, detail, checks }: LayerReport, { isVerbose }: TextOptions): string[] {
  const passedCount = checks.filter((check) => check.status === 'pass').length;
  const listedChecks = checks.filter((check) => isVerbose || check.status === 'fail');
  const passedCountText = passedCount > 0 ? ` (${passedCount} of ${checks.length} checks passed)` : '';
  return [
    `${formatStatus(status)}${LAYER_TEXT[layer].title}${passedCountText}`,
    ...indentLines(
      [detail, ...listedChecks.flatMap((check) => formatCheck(layer, check))],
      STATUS_COLUMN_WIDTH,
    ),
  ];
}

function formatCheck(layer: LayerName, { id, status, detail, expected, actual }: CheckResult): string[] {
  const fields = formatFields({
    Check: id,
    Expected: expected,
    Actual: actual,
    'Vouched for by': getCheckAuthority(layer, id),
  });
  return [`${formatStatus(status)}${detail}`, ...indentLines(fields, STATUS_COLUMN_WIDTH)];
}

function formatStatus(status: CheckResult['status']): string {
  return LAYER_STATUS_TITLES[status].toUpperCase().padEnd(STATUS_COLUMN_WIDTH);
}

function formatBullet(text: string): string {
  return `- ${text}`;
}

import {
  CAPTURE_STATUS_TITLES,
  describeCaptureTime,
  describeDevice,
  describeLayer,
  describeLocation,
  formatLocalTime,
  getPackTitle,
  LAYER_STATUS_TITLES,
  LAYER_TEXT,
  VERDICT_TITLES,
  WARNING_TITLES,
} from '@photo-proof/protocol/presentation';
import { HeadingLevel, type Paragraph, type Table } from 'docx';
import { describeContents, listIdentifiers } from '../../reports/describe-share';
import type { CheckedPack, CheckedShare, Exhibit } from '../../reports/verify-share';
import { createHeading, createTable } from './docx-parts';

function createPackTable({ pack, report }: CheckedPack): Table {
  const timestamps = report.timestamps.map(
    ({ authority, time }) => `${formatLocalTime(time)}, by ${authority}`,
  );
  return createTable([
    ['Title', getPackTitle(pack.manifest)],
    ['Contents', describeContents(pack)],
    ['Taken by (self-declared)', pack.manifest.capturer_name ?? 'No name given'],
    ['Phone model', pack.manifest.device_model ?? 'Not recorded'],
    ['Phone hardware', describeDevice(report.device) ?? 'Not confirmed'],
    ['Sealed (server’s clock)', formatLocalTime(pack.seal.sealed_at)],
    ['Independent timestamp', timestamps.join('; ') || 'None'],
    ...listIdentifiers(pack),
    ['Verdict', VERDICT_TITLES[report.verdict]],
    ...report.layers.map((layerReport): [string, string] => [
      LAYER_TEXT[layerReport.layer].title,
      `${LAYER_STATUS_TITLES[layerReport.status]}: ${describeLayer(layerReport).join(' · ')}`,
    ]),
    ...report.warnings.map(({ code, detail }): [string, string] => [
      'Warning',
      `${WARNING_TITLES[code]}: ${detail}`,
    ]),
  ]);
}

function createExhibitTable({ record, sealedAt, path, status }: Exhibit): Table {
  const time = describeCaptureTime(record, sealedAt);
  return createTable([
    ['File', `${path} (${record.bytes.toLocaleString('en')} bytes)`],
    ['Recorded SHA-256', record.sha256],
    ['Taken', `${time.text}. ${time.note ?? 'By the phone’s clock, which agreed with the server’s.'}`],
    ['Position', describeLocation(record)],
    ['Server’s result', CAPTURE_STATUS_TITLES[status]],
  ]);
}

export function createSchedules({ packs }: CheckedShare): (Paragraph | Table)[] {
  const scheduleOptions = { heading: HeadingLevel.HEADING_1, pageBreakBefore: true };
  return [
    createHeading('Schedule A: Packs', scheduleOptions),
    ...packs.flatMap((pack, index) => [createHeading(`Pack ${index + 1}`), createPackTable(pack)]),
    createHeading('Schedule B: Exhibits', scheduleOptions),
    ...packs
      .flatMap(({ exhibits }) => exhibits)
      .flatMap((exhibit) => [
        createHeading(`Exhibit ${exhibit.number} (${exhibit.label})`),
        createExhibitTable(exhibit),
      ]),
  ];
}

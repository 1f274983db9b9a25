import {
  describeCaptureTime,
  describeDevice,
  describeLocation,
  describeUnsealedDetails,
  formatLocalTime,
  getPackTitle,
} from '@photo-proof/protocol/presentation';
import { describeContents } from '../describe-share';
import { stackBlocks } from '../layout/blocks';
import { createFactRow, createLabel, type Fact } from '../layout/cells';
import { createTitleBand } from '../layout/page-frame';
import { appendRows, type Sheet } from '../layout/sheet';
import { createText, joinLines, TEXT_STYLES } from '../layout/text';
import type { CheckedPack, Exhibit } from '../verify-share';
import { createNoticeRow, createVerdictRow, createWarningRows } from './verdict';

function getTimeFact({ label, record, sealedAt }: Exhibit): Fact {
  const { text, note } = describeCaptureTime(record, sealedAt);
  return { label: `${label} taken`, value: text, note, style: TEXT_STYLES.small };
}

export function appendTitleBlock(sheet: Sheet, { pack, report, exhibits }: CheckedPack): void {
  const { manifest, seal } = pack;
  const firstAndLastExhibits = exhibits.filter((_, index) => index === 0 || index === exhibits.length - 1);
  const locatedExhibit = exhibits.find(({ record }) => record.lat !== null) ?? exhibits[0]!;
  const style = TEXT_STYLES.small;
  const rows: Fact[][] = [
    [
      ...firstAndLastExhibits.map(getTimeFact),
      {
        label: 'Sealed',
        value: formatLocalTime(seal.sealed_at, locatedExhibit.record.utc_offset_minutes),
        style,
      },
    ],
    [
      { label: 'Contents', value: describeContents(pack), style },
      { label: `${locatedExhibit.label} position`, value: describeLocation(locatedExhibit.record), style },
      {
        label: 'Taken by (self-declared)',
        value: joinLines(manifest.capturer_name ?? '') || 'No name given',
        style,
      },
    ],
    [
      {
        label: 'Phone',
        value:
          [joinLines(manifest.device_model ?? ''), describeDevice(report.device)]
            .filter(Boolean)
            .join(' · ') || 'Unknown',
        style,
      },
    ],
  ];
  const unsealedNotice = describeUnsealedDetails(report);
  appendRows(sheet, [
    unsealedNotice !== null && createNoticeRow(sheet, 'fail', 'Not proven', unsealedNotice),
    ...rows.map((facts) => createFactRow(sheet, facts)),
  ]);
}

export function appendPackVerdict(sheet: Sheet, checkedPack: CheckedPack, bandLabel: string): void {
  appendRows(sheet, [
    createTitleBand(sheet, bandLabel, getPackTitle(checkedPack.pack.manifest)),
    createVerdictRow(sheet, [checkedPack]),
    ...createWarningRows(sheet, checkedPack),
  ]);
}

export function appendNote(sheet: Sheet, { pack }: CheckedPack): void {
  const [firstLine, ...otherLines] = createText(
    sheet,
    pack.manifest.note ?? '',
    TEXT_STYLES.body,
    sheet.width,
  ).lines;
  if (!firstLine) return;
  appendRows(sheet, [
    stackBlocks([createLabel(sheet, 'Note by the owner', sheet.width), firstLine], 2),
    ...otherLines,
  ]);
}

import {
  describeCaptureTime,
  describeUnavailablePacks,
  formatList,
  getPackTitle,
  UNSEALED_GROUPING_NOTICE,
  VERDICT_TITLES,
  WARNING_TITLES,
} from '@photo-proof/protocol/presentation';
import { COLORS } from '../../typesetting/colors';
import { describeContents, getShareTitle } from '../describe-share';
import { stackBlocks, type Block } from '../layout/blocks';
import { createLabel, createRow } from '../layout/cells';
import { createTitleBand } from '../layout/page-frame';
import { appendRows, type Sheet } from '../layout/sheet';
import { createStatus, TONE_BY_VERDICT } from '../layout/status';
import { createText, TEXT_STYLES } from '../layout/text';
import type { Report } from '../report';
import type { CheckedPack } from '../verify-share';
import { createNoticeRow, createVerdictRow } from './verdict';

const NUMBER_COLUMN_WIDTH = 36;
const NUMBER_STYLE = { ...TEXT_STYLES.code, size: 9.5 };

/** One row for each kind of warning. The details are on each pack's own page. */
function createWarningSummaryRows({ sheet, share }: Report): Block[] {
  const warnings = share.packs.flatMap(({ report }, index) =>
    report.warnings.map((warning) => ({ ...warning, packNumber: String(index + 1) })),
  );
  return [...new Set(warnings.map(({ code }) => code))].map((code) => {
    const matches = warnings.filter((warning) => warning.code === code);
    const packNumbers = [...new Set(matches.map(({ packNumber }) => packNumber))];
    const details = new Set(matches.map(({ detail }) => detail));
    return createNoticeRow(
      sheet,
      matches.some((warning) => warning.lowers_verdict) ? 'caution' : 'note',
      WARNING_TITLES[code],
      `${packNumbers.length === 1 ? 'Pack' : 'Packs'} ${formatList(packNumbers)}: ${details.size === 1 ? matches[0]!.detail : 'see each pack’s summary.'}`,
    );
  });
}

export function appendCollectionSummary(report: Report): void {
  const { sheet, share } = report;
  const unavailableCount = share.collection?.unavailablePackCount ?? 0;
  appendRows(sheet, [
    createTitleBand(sheet, 'Collection report', getShareTitle(share)),
    createVerdictRow(sheet, share.packs),
    ...createWarningSummaryRows(report),
    unavailableCount > 0 &&
      createNoticeRow(sheet, 'note', 'Not every pack is shown', describeUnavailablePacks(unavailableCount)),
    createNoticeRow(
      sheet,
      'note',
      'The grouping is not sealed',
      `${UNSEALED_GROUPING_NOTICE} The verdict above is that of the worst pack.`,
    ),
  ]);
}

function createPackRow(
  sheet: Sheet,
  { pack, report, exhibits }: CheckedPack,
  packNumber: number,
  pageNumber: Block,
): Block {
  const { record, sealedAt } = exhibits[0]!;
  const description = `${describeContents(pack)} · ${describeCaptureTime(record, sealedAt).text}`;
  return createRow(sheet, [
    {
      width: NUMBER_COLUMN_WIDTH,
      createContent: (width) => createText(sheet, String(packNumber), NUMBER_STYLE, width),
    },
    {
      createContent: (width) =>
        stackBlocks([
          createText(sheet, getPackTitle(pack.manifest), TEXT_STYLES.strong, width),
          createText(sheet, description, TEXT_STYLES.muted, width),
        ]),
    },
    {
      width: sheet.width / 3 - NUMBER_COLUMN_WIDTH,
      createContent: (width) =>
        createStatus(sheet, TONE_BY_VERDICT[report.verdict], VERDICT_TITLES[report.verdict], width, 8.5),
    },
    { width: NUMBER_COLUMN_WIDTH, createContent: () => pageNumber },
  ]);
}

/** Lists the packs. Returns a function that fills in their page numbers once those are known. */
export function appendPackList({ sheet, share }: Report): (pageNumbers: number[]) => void {
  const slots: { pageIndex: number; x: number; y: number }[] = [];
  const slotBlock: Block = {
    height: 0,
    draw: (x, y) => void slots.push({ pageIndex: sheet.pageHeaders.length - 1, x, y }),
  };
  const columns = [
    { label: 'Pack', width: NUMBER_COLUMN_WIDTH },
    { label: 'Title' },
    { label: 'Verdict', width: sheet.width / 3 - NUMBER_COLUMN_WIDTH },
    { label: 'Page', width: NUMBER_COLUMN_WIDTH },
  ];
  const headerRow = createRow(
    sheet,
    columns.map(({ label, width }) => ({
      width,
      background: COLORS.background,
      createContent: (labelWidth) => createLabel(sheet, label, labelWidth),
    })),
  );
  const [firstRow, ...otherRows] = share.packs.map((pack, index) =>
    createPackRow(sheet, pack, index + 1, slotBlock),
  );
  appendRows(sheet, [stackBlocks([headerRow, firstRow]), ...otherRows]);

  return (pageNumbers) => {
    for (const [index, { pageIndex, x, y }] of slots.entries()) {
      sheet.document.switchToPage(pageIndex);
      createText(sheet, String(pageNumbers[index]), NUMBER_STYLE, NUMBER_COLUMN_WIDTH).draw(x, y);
    }
  };
}

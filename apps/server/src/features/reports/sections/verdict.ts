import {
  describeOutcome,
  getWorstVerdict,
  VERDICT_TITLES,
  WARNING_TITLES,
  type VerifiedPack,
} from '@photo-proof/protocol/presentation';
import { stackBlocks, type Block } from '../layout/blocks';
import { createRow } from '../layout/cells';
import type { Sheet } from '../layout/sheet';
import { createStatus, TONE_BY_VERDICT, TONES, type Tone } from '../layout/status';
import { createText, joinLines, TEXT_STYLES } from '../layout/text';

export function createVerdictRow(sheet: Sheet, packs: VerifiedPack[]): Block {
  const verdict = getWorstVerdict(packs.map(({ report }) => report.verdict));
  const tone = TONE_BY_VERDICT[verdict];
  const createContent = (width: number): Block =>
    stackBlocks(
      [
        createStatus(sheet, tone, VERDICT_TITLES[verdict], width, 15),
        createText(sheet, joinLines(describeOutcome(packs)), TEXT_STYLES.lead, width),
      ],
      3,
    );
  return createRow(sheet, [{ padding: 13, background: TONES[tone].background, createContent }]);
}

export function createNoticeRow(sheet: Sheet, tone: Tone, title: string, detail: string): Block {
  return createRow(sheet, [
    { width: sheet.width / 3, createContent: (width) => createStatus(sheet, tone, title, width, 8.5) },
    { createContent: (width) => createText(sheet, detail, TEXT_STYLES.small, width) },
  ]);
}

export function createWarningRows(sheet: Sheet, { report }: VerifiedPack): Block[] {
  return report.warnings.map(({ code, detail, lowers_verdict }) =>
    createNoticeRow(sheet, lowers_verdict ? 'caution' : 'note', WARNING_TITLES[code], detail),
  );
}

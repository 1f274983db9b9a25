import {
  CAPTURE_STATUS_TITLES,
  describeCaptureTime,
  describeLocation,
} from '@photo-proof/protocol/presentation';
import { placeBlocks, stackBlocks, type Block } from '../layout/blocks';
import { createFact, createRow, type Fact } from '../layout/cells';
import { appendBlock, getEqualBlockHeight, type Sheet } from '../layout/sheet';
import { createStatus, type Tone } from '../layout/status';
import { createText, joinLines, TEXT_STYLES } from '../layout/text';
import type { Picture } from '../load-pictures';
import type { Report } from '../report';
import type { Exhibit } from '../verify-share';
import { createPictureCell } from './picture';

/** Holds a SHA-256 in two lines of 32 digits. */
const FACTS_WIDTH = 160;

export function getExhibitTitle({ hasExhibitNumbers }: Report, { number, label }: Exhibit): string {
  return hasExhibitNumbers ? `Exhibit ${number}` : label;
}

export function createExhibitStatus(sheet: Sheet, { status }: Exhibit, width: number): Block {
  const tone: Tone = status === 'unchanged' ? 'pass' : status === 'not_supplied' ? 'unknown' : 'fail';
  return createStatus(sheet, tone, CAPTURE_STATUS_TITLES[status], width);
}

function breakBeforeParenthesis(text: string): string {
  return text.replace(' (', '\n(');
}

function listFacts({ record, sealedAt, path }: Exhibit): Fact[] {
  const time = describeCaptureTime(record, sealedAt);
  return [
    { label: 'Taken', value: breakBeforeParenthesis(time.text), note: time.note },
    { label: 'Position', value: breakBeforeParenthesis(describeLocation(record)) },
    {
      label: 'Original file',
      value: path,
      style: TEXT_STYLES.code,
      note: `${record.bytes.toLocaleString('en')} bytes`,
    },
    { label: 'Recorded SHA-256', value: record.sha256, style: TEXT_STYLES.code },
  ];
}

function createHeading(report: Report, exhibit: Exhibit, width: number): Block {
  const title = createText(report.sheet, getExhibitTitle(report, exhibit), TEXT_STYLES.strong, width);
  const captionLeft = title.width + 10;
  const caption = createText(
    report.sheet,
    joinLines(exhibit.record.caption ?? ''),
    TEXT_STYLES.body,
    width - captionLeft,
  );
  return placeBlocks([title, 0], [caption, captionLeft]);
}

function createExhibit(report: Report, exhibit: Exhibit, picture: Picture | null): Block {
  const { sheet } = report;
  const headingRow = createRow(sheet, [
    { createContent: (width) => createHeading(report, exhibit, width) },
    { width: FACTS_WIDTH, createContent: (width) => createExhibitStatus(sheet, exhibit, width) },
  ]);
  const pictureHeight = Math.max(
    getEqualBlockHeight(sheet, 2) - headingRow.height,
    getEqualBlockHeight(sheet, 3),
  );
  const pictureRow = createRow(sheet, [
    createPictureCell(sheet, exhibit, picture, pictureHeight),
    {
      width: FACTS_WIDTH,
      createContent: (width) =>
        stackBlocks(
          listFacts(exhibit).map((fact) => createFact(sheet, fact, width)),
          11,
        ),
    },
  ]);
  return stackBlocks([headingRow, pictureRow]);
}

/** Two captures a page. It holds the reduced pictures of one pack at a time. */
export async function appendExhibits(report: Report, exhibits: Exhibit[]): Promise<void> {
  const pictures = await Promise.all(exhibits.map(report.loadPicture));
  for (const [index, exhibit] of exhibits.entries()) {
    appendBlock(report.sheet, createExhibit(report, exhibit, pictures[index] ?? null));
  }
}

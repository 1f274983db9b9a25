import {
  describeCaptureTime,
  describePairDistance,
  type CapturePair,
  type PairedCapture,
} from '@photo-proof/protocol/presentation';
import { placeBlocks, stackBlocks, type Block } from '../layout/blocks';
import { createFact, createRow, type Cell } from '../layout/cells';
import { appendBlock, getEqualBlockHeight } from '../layout/sheet';
import { createText, joinLines, TEXT_STYLES } from '../layout/text';
import type { Report } from '../report';
import type { Exhibit } from '../verify-share';
import { createExhibitStatus, getExhibitTitle } from './exhibits';
import { createPictureCell } from './picture';

function findExhibit({ share }: Report, { packIndex, record }: PairedCapture): Exhibit {
  return share.packs[packIndex]!.exhibits.find((exhibit) => exhibit.record === record)!;
}

function createDetailsCell(report: Report, side: 'Before' | 'After', capture: PairedCapture): Cell {
  const { sheet } = report;
  const exhibit = findExhibit(report, capture);
  const { caption } = exhibit.record;
  const time = describeCaptureTime(exhibit.record, exhibit.sealedAt);
  const label = `${side} · Pack ${capture.packIndex + 1} · ${getExhibitTitle(report, exhibit)}`;
  return {
    createContent: (width) =>
      stackBlocks(
        [
          createFact(sheet, { label, value: time.text, note: time.note, style: TEXT_STYLES.strong }, width),
          createExhibitStatus(sheet, exhibit, width),
          !!caption && createText(sheet, joinLines(caption), TEXT_STYLES.body, width),
        ],
        2,
      ),
  };
}

async function createPair(
  report: Report,
  { before, after, distance }: CapturePair,
  pairNumber: number,
): Promise<Block> {
  const { sheet } = report;
  const createHeading = (width: number): Block =>
    placeBlocks(
      [createText(sheet, `Pair ${pairNumber}`, TEXT_STYLES.strong, width), 0],
      [createText(sheet, describePairDistance(distance), { ...TEXT_STYLES.body, align: 'right' }, width), 0],
    );
  const headingRow = createRow(sheet, [{ createContent: createHeading }]);
  const detailsRow = createRow(sheet, [
    createDetailsCell(report, 'Before', before),
    createDetailsCell(report, 'After', after),
  ]);
  const pictureHeight = Math.max(
    getEqualBlockHeight(sheet, 2) - headingRow.height - detailsRow.height,
    getEqualBlockHeight(sheet, 6),
  );
  const pictureCells = await Promise.all(
    [before, after].map(async (capture) => {
      const exhibit = findExhibit(report, capture);
      return createPictureCell(sheet, exhibit, await report.loadPicture(exhibit), pictureHeight);
    }),
  );
  return stackBlocks([headingRow, createRow(sheet, pictureCells), detailsRow]);
}

/** Each earlier photo beside its repeat, two pairs a page. */
export async function appendPairs(report: Report, pairs: CapturePair[]): Promise<void> {
  for (const [index, pair] of pairs.entries())
    appendBlock(report.sheet, await createPair(report, pair, index + 1));
}

import { COLORS } from '../../typesetting/colors';
import { placeBlocks, stackBlocks, type Block } from './blocks';
import { RULE_WIDTH } from './cells';
import { HEADER_HEIGHT, PAGE_MARGIN, type PageHeader, type Sheet } from './sheet';
import { createText, joinLines, TEXT_STYLES, type TextStyle } from './text';

const MARK_PATH = 'M3 8V3h5M16 3h5v5M21 16v5h-5M8 21H3v-5M8 12.5l3 3 5.5-6.5';
const BAND_PADDING = 14;
const SUBJECT_LEFT = 110;
const GRID_STEP = 12;
const TITLE_SIZES = [22, 17, 12];
const MAX_TITLE_LINE_COUNT = 2;
const BAND_TEXT_STYLE: TextStyle = { ...TEXT_STYLES.strong, color: COLORS.onBand };
const BAND_LABEL_STYLE: TextStyle = {
  ...TEXT_STYLES.label,
  size: 7.5,
  color: COLORS.onBandMuted,
  align: 'right',
};

function createMark({ document }: Sheet, size: number): Block {
  return {
    height: size,
    draw(x, y) {
      document
        .save()
        .translate(x, y)
        .scale(size / 24);
      document.path(MARK_PATH).lineWidth(2).lineCap('square').stroke(COLORS.onBand).restore();
    },
  };
}

export function createTitleBand(sheet: Sheet, label: string, title: string): Block {
  const width = sheet.width - 2 * BAND_PADDING;
  const titles = TITLE_SIZES.map((size) =>
    createText(sheet, joinLines(title), { ...BAND_TEXT_STYLE, size }, width),
  );
  const content = stackBlocks(
    [
      placeBlocks(
        [createMark(sheet, 15), -1],
        [createText(sheet, 'Photo Proof', BAND_TEXT_STYLE, width), 19, 1],
        [createText(sheet, label.toUpperCase(), BAND_LABEL_STYLE, width), 0, 2.5],
      ),
      titles.find(({ lines }) => lines.length <= MAX_TITLE_LINE_COUNT) ?? titles.at(-1),
    ],
    10,
  );
  const height = content.height + 2 * BAND_PADDING - 3;
  return {
    height,
    draw(x, y) {
      const { document } = sheet;
      document.rect(x, y, sheet.width, height).fill(COLORS.band).save();
      for (let offset = GRID_STEP; offset < sheet.width; offset += GRID_STEP) {
        document.moveTo(x + offset, y).lineTo(x + offset, y + height);
        if (offset < height) document.moveTo(x, y + offset).lineTo(x + sheet.width, y + offset);
      }
      document.lineWidth(RULE_WIDTH).stroke(COLORS.bandGrid).restore();
      content.draw(x + BAND_PADDING, y + BAND_PADDING);
    },
  };
}

function drawHeader(sheet: Sheet, { section, subject }: PageHeader): void {
  const subjectStyle: TextStyle = { ...TEXT_STYLES.small, color: COLORS.onBandMuted, align: 'right' };
  const subjectText = createText(sheet, joinLines(subject), subjectStyle, sheet.width - SUBJECT_LEFT - 27);
  sheet.document.rect(PAGE_MARGIN, PAGE_MARGIN, sheet.width, HEADER_HEIGHT).fill(COLORS.band);
  placeBlocks(
    [createText(sheet, section, BAND_TEXT_STYLE, sheet.width), 7, 4.5],
    // A title that does not fit here is not cut short: the summary has all of it.
    [stackBlocks([subjectText.lines.length === 1 && subjectText]), SUBJECT_LEFT, 5.5],
    [createMark(sheet, 13), sheet.width - 19, 4.5],
  ).draw(PAGE_MARGIN, PAGE_MARGIN);
}

/** Adds the headers and footers, once the page count is known. */
export function drawPageFrames(sheet: Sheet, footerText: string): void {
  const { document, width, bottom, pageHeaders } = sheet;
  const footer = createText(sheet, footerText, { ...TEXT_STYLES.muted, size: 7.5 }, width);
  for (const [pageIndex, header] of pageHeaders.entries()) {
    document.switchToPage(pageIndex);
    if (header) drawHeader(sheet, header);
    const pageNumber = `Page ${pageIndex + 1} of ${pageHeaders.length}`;
    placeBlocks(
      [footer, 0],
      [createText(sheet, pageNumber, { ...TEXT_STYLES.code, align: 'right' }, width), 0],
    ).draw(PAGE_MARGIN, bottom + 10);
  }
}

import { COLORS } from '../../typesetting/colors';
import { stackBlocks, type Block } from './blocks';
import type { Sheet } from './sheet';
import { createText, TEXT_STYLES, type TextStyle } from './text';

export const RULE_WIDTH = 0.6;
const CELL_PADDING = 7;

export interface Cell {
  /** The cells without a width share what the others leave. */
  width?: number;
  padding?: number;
  background?: string;
  createContent(width: number): Block;
}

export interface Fact {
  label: string;
  value: string;
  style?: TextStyle;
  note?: string | null;
}

/** One ruled row across the sheet, as tall as its tallest cell. */
export function createRow(sheet: Sheet, cells: Cell[]): Block {
  const freeWidth = cells.reduce((remainder, cell) => remainder - (cell.width ?? 0), sheet.width);
  const defaultWidth = freeWidth / cells.filter((cell) => cell.width === undefined).length;
  const measuredCells = cells.map(
    ({ width = defaultWidth, padding = CELL_PADDING, background, createContent }) => ({
      width,
      padding,
      background,
      content: createContent(width - 2 * padding),
    }),
  );
  const height = Math.max(...measuredCells.map(({ content, padding }) => content.height + 2 * padding));
  return {
    height,
    draw(x, y) {
      let left = x;
      for (const { width, padding, background, content } of measuredCells) {
        if (background) sheet.document.rect(left, y, width, height).fill(background);
        content.draw(left + padding, y + padding);
        sheet.document.rect(left, y, width, height).lineWidth(RULE_WIDTH).stroke(COLORS.rule);
        left += width;
      }
    },
  };
}

export function createLabel(sheet: Sheet, label: string, width: number): Block {
  return createText(sheet, label.toUpperCase(), TEXT_STYLES.label, width);
}

export function createFact(
  sheet: Sheet,
  { label, value, style = TEXT_STYLES.body, note }: Fact,
  width: number,
): Block {
  return stackBlocks(
    [
      createLabel(sheet, label, width),
      createText(sheet, value, style, width),
      !!note && createText(sheet, note, TEXT_STYLES.muted, width),
    ],
    1.5,
  );
}

/** One row of a title block: equal cells, each with a label over a value. */
export function createFactRow(sheet: Sheet, facts: Fact[]): Block {
  return createRow(
    sheet,
    facts.map((fact) => ({ createContent: (width) => createFact(sheet, fact, width) })),
  );
}

import {
  HeadingLevel,
  Paragraph,
  Table,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
  type IParagraphOptions,
} from 'docx';
import { formatCodePoint } from '../../typesetting/select-font';

/** In twentieths of a point. Together they fit between one-inch margins on Letter and on A4. */
const COLUMN_WIDTHS = [2300, 6700];
const HASH_PATTERN = /^[0-9a-f]{64}$/;

/** Our own wording, in which each `[prompt]` is a highlighted blank. Users' text goes only in tables. */
export function createParagraph(template: string, options: IParagraphOptions = {}): Paragraph {
  const children = template
    .split(/(\[[^\]]*\])/)
    .filter((text) => text !== '')
    .map((text) => new TextRun({ text, highlight: text.startsWith('[') ? 'yellow' : undefined }));
  return new Paragraph({ spacing: { after: 160 }, ...options, children });
}

export function createHeading(text: string, options: IParagraphOptions = {}): Paragraph {
  return new Paragraph({
    text,
    heading: HeadingLevel.HEADING_2,
    keepNext: true,
    spacing: { before: 240, after: 120 },
    ...options,
  });
}

/** XML cannot hold most control characters, so they are written as their code points. */
function escapeControlCharacters(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/[\p{Control}\p{Noncharacter_Code_Point}]/gu, formatCodePoint);
}

function createCell(text: string, columnIndex: number): TableCell {
  const style = HASH_PATTERN.test(text)
    ? { font: 'Courier New', size: 16 }
    : { size: 20, bold: columnIndex === 0 };
  return new TableCell({
    width: { size: COLUMN_WIDTHS[columnIndex]!, type: WidthType.DXA },
    margins: { top: 40, bottom: 40, left: 100, right: 100 },
    children: [new Paragraph({ children: [new TextRun({ text: escapeControlCharacters(text), ...style })] })],
  });
}

export function createTable(rows: [label: string, value: string][]): Table {
  return new Table({
    layout: TableLayoutType.FIXED,
    columnWidths: COLUMN_WIDTHS,
    rows: rows.map((row) => new TableRow({ cantSplit: true, children: row.map(createCell) })),
  });
}

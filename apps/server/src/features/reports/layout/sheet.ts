import PDFDocument from 'pdfkit';
import type { OptionalBlock } from './blocks';

export type Paper = 'letter' | 'a4';

/** Office printers cannot reach the edge, and courts stamp filings along the top. */
export const PAGE_MARGIN = 42;
export const HEADER_HEIGHT = 22;
const FOOTER_HEIGHT = 20;
const BLOCK_GAP = 10;

export interface PageHeader {
  section: string;
  /** The user's title, so that a loose page can be matched with its report. */
  subject: string;
}

export interface Sheet {
  document: PDFKit.PDFDocument;
  assetsDirectory: string;
  /** Of the area between the margins. */
  width: number;
  /** Where the next block goes. */
  y: number;
  /** Where content must end. */
  bottom: number;
  /** The header of the next page that content flows onto. */
  header: PageHeader;
  /** Each page's header. Null for a page that starts with a title band. */
  pageHeaders: (PageHeader | null)[];
}

export function createSheet(assetsDirectory: string, paper: Paper, title: string, createdAt: Date): Sheet {
  const [pageWidth, pageHeight] = paper === 'a4' ? [595.28, 841.89] : [612, 792];
  const document = new PDFDocument({
    size: [pageWidth, pageHeight],
    margin: 0,
    autoFirstPage: false,
    // Only the pages' drawing commands are held back, for "Page 3 of 12". Pictures are written at once.
    bufferPages: true,
    font: '',
    pdfVersion: '1.7',
    lang: 'en',
    displayTitle: true,
    info: { Title: title, Creator: 'Photo Proof', CreationDate: createdAt },
  });
  return {
    document,
    assetsDirectory,
    width: pageWidth - 2 * PAGE_MARGIN,
    y: PAGE_MARGIN,
    bottom: pageHeight - PAGE_MARGIN - FOOTER_HEIGHT,
    header: { section: '', subject: title },
    pageHeaders: [],
  };
}

export function startPage(sheet: Sheet, header: PageHeader, { hasHeader = true } = {}): void {
  sheet.document.addPage();
  sheet.header = header;
  sheet.pageHeaders.push(hasHeader ? header : null);
  sheet.y = PAGE_MARGIN + (hasHeader ? HEADER_HEIGHT + BLOCK_GAP : 0);
}

/** The height at which `count` blocks exactly fill a page that has a header. */
export function getEqualBlockHeight(sheet: Sheet, count: number): number {
  return Math.floor((sheet.bottom - PAGE_MARGIN - HEADER_HEIGHT) / count - BLOCK_GAP);
}

/** Draws `block` below the last one, on a new page if it does not fit. */
export function appendBlock(sheet: Sheet, block: OptionalBlock, gapAfter = BLOCK_GAP): void {
  if (!block) return;
  if (sheet.y + block.height > sheet.bottom) startPage(sheet, sheet.header);
  block.draw(PAGE_MARGIN, sheet.y);
  sheet.y += block.height + gapAfter;
}

/** Draws adjoining blocks, such as a table's rows. A page may break between any two. */
export function appendRows(sheet: Sheet, rows: OptionalBlock[]): void {
  for (const row of rows) appendBlock(sheet, row, 0);
  sheet.y += BLOCK_GAP;
}

import { findCapturePairs, formatLocalTime, getPackTitle } from '@photo-proof/protocol/presentation';
import type { Dependencies } from '../../dependencies';
import { renderMap } from '../maps/render-map';
import { getShareTitle } from './describe-share';
import { drawPageFrames } from './layout/page-frame';
import { createSheet, startPage, type Paper } from './layout/sheet';
import { createPictureLoader } from './load-pictures';
import type { Report } from './report';
import { appendCollectionSummary, appendPackList } from './sections/collection-summary';
import { appendExhibits } from './sections/exhibits';
import { appendMapAndLink } from './sections/map-and-link';
import { appendNote, appendPackVerdict, appendTitleBlock } from './sections/pack-summary';
import { appendPairs } from './sections/pairs';
import { appendIdentifiers, appendLayers, appendTrustBases } from './sections/verification';
import { spoolStream, type SpooledFile } from './spool-stream';
import type { CheckedShare } from './verify-share';

export interface ReportOptions {
  paper: Paper;
  hasExhibitNumbers: boolean;
}

function startSection({ sheet, share }: Report, section: string, { hasHeader = true } = {}): void {
  startPage(sheet, { section, subject: getShareTitle(share) }, { hasHeader });
  sheet.document.outline.addItem(section);
}

async function appendPairSection(report: Report): Promise<void> {
  const pairs = findCapturePairs(report.share.packs.map(({ pack }) => pack));
  if (pairs.length === 0) return;
  startSection(report, 'Before and after');
  await appendPairs(report, pairs);
}

async function appendPackReport(report: Report, map: Buffer | null): Promise<void> {
  const { sheet } = report;
  const checkedPack = report.share.packs[0]!;
  startSection(report, 'Summary', { hasHeader: false });
  appendPackVerdict(sheet, checkedPack, 'Verification report');
  await appendMapAndLink(report, map);
  appendTitleBlock(sheet, checkedPack);
  appendNote(sheet, checkedPack);

  startSection(report, 'Photos and videos');
  await appendExhibits(report, checkedPack.exhibits);

  startSection(report, 'Verification');
  appendLayers(sheet, checkedPack);
  appendTrustBases(sheet, [checkedPack]);
  appendIdentifiers(sheet, checkedPack);
}

async function appendCollectionReport(report: Report, map: Buffer | null): Promise<void> {
  const { sheet, share } = report;
  startSection(report, 'Summary', { hasHeader: false });
  appendCollectionSummary(report);
  await appendMapAndLink(report, map);
  const drawPackPageNumbers = appendPackList(report);
  await appendPairSection(report);

  const packPageNumbers: number[] = [];
  for (const [index, checkedPack] of share.packs.entries()) {
    const packLabel = `Pack ${index + 1} of ${share.packs.length}`;
    const title = getPackTitle(checkedPack.pack.manifest);
    startPage(sheet, { section: packLabel, subject: title }, { hasHeader: false });
    sheet.document.outline.addItem(`${index + 1}. ${title}`);
    packPageNumbers.push(sheet.pageHeaders.length);
    appendPackVerdict(sheet, checkedPack, packLabel);
    appendTitleBlock(sheet, checkedPack);
    appendNote(sheet, checkedPack);
    appendLayers(sheet, checkedPack);
    appendIdentifiers(sheet, checkedPack);

    startPage(sheet, { section: packLabel, subject: title });
    await appendExhibits(report, checkedPack.exhibits);
  }

  startSection(report, 'Verification');
  appendTrustBases(sheet, share.packs);
  drawPackPageNumbers(packPageNumbers);
}

/** Writes the PDF to a temporary file as it is laid out, so memory does not grow with its pictures. */
export async function writeReport(
  dependencies: Dependencies,
  share: CheckedShare,
  { paper, hasExhibitNumbers }: ReportOptions,
): Promise<SpooledFile> {
  const { assetsDirectory, settings } = dependencies;
  const sheet = createSheet(assetsDirectory, paper, getShareTitle(share), share.checkedAt);
  const exhibitCount = share.packs.flatMap(({ exhibits }) => exhibits).length;
  const loadPicture = createPictureLoader(dependencies, sheet.document, exhibitCount);
  const report = { sheet, share, loadPicture, hasExhibitNumbers, publicUrl: settings.PUBLIC_URL };

  async function layOutPages(): Promise<void> {
    // The first pack's pictures are decoded on other threads while this one draws the map.
    const [map] = await Promise.all([
      renderMap(dependencies, share),
      ...share.packs[0]!.exhibits.map(loadPicture),
    ]);
    await (share.collection ? appendCollectionReport : appendPackReport)(report, map);
    drawPageFrames(
      sheet,
      `Photo Proof · Checked on ${formatLocalTime(share.checkedAt.toISOString())} · Pictures are reduced copies`,
    );
    sheet.document.end();
  }

  return spoolStream(sheet.document, layOutPages);
}

import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Dependencies } from '../../dependencies';
import type { Paper } from '../reports/layout/sheet';
import { createReport } from '../reports/render-report';
import type { SpooledFile } from '../reports/spool-stream';
import type { CheckedShare } from '../reports/verify-share';
import type { Share } from '../shares/share';
import { createCourtReadme } from './court-readme';
import type { Download } from './download';
import { getDownloadFileName } from './file-names';
import { createJsonEntry, listPackEntries } from './list-pack-entries';
import { streamZip, type ZipEntry } from './stream-zip';

const REPORT_PATH = 'report.pdf';

function hashContent(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Originals are listed with their sealed hashes, so `sha256sum -c` names one that is damaged or missing. */
function createChecksumEntry(share: CheckedShare, pdf: SpooledFile, entries: ZipEntry[]): ZipEntry {
  const lines = [
    ...share.packs
      .flatMap(({ exhibits }) => exhibits)
      .map((exhibit) => `${exhibit.record.sha256}  ${exhibit.path}\n`),
    ...entries.flatMap((entry) =>
      'content' in entry ? [`${hashContent(entry.content)}  ${entry.path}\n`] : [],
    ),
    `${pdf.sha256}  ${REPORT_PATH}\n`,
  ];
  return { path: 'SHA256SUMS', content: Buffer.from(lines.join('')) };
}

async function listBundleEntries(
  { assetsDirectory, settings, storage }: Dependencies,
  share: CheckedShare,
  pdf: SpooledFile,
  paper: Paper,
): Promise<ZipEntry[]> {
  // Imported on first use, to keep the docx library out of the server's start-up.
  const { createDeclaration } = await import('./declaration/create-declaration');
  const verifier = await readFile(path.join(assetsDirectory, 'verify.mjs'));
  const entries: ZipEntry[] = [
    { path: 'README.txt', content: Buffer.from(createCourtReadme(share, settings.PUBLIC_URL)) },
    { path: REPORT_PATH, byteCount: pdf.byteCount, open: async () => pdf.body },
    { path: 'declaration.docx', content: await createDeclaration(share, paper, hashContent(verifier)) },
    { path: 'protocol.md', content: await readFile(path.join(assetsDirectory, 'protocol.md')) },
    { path: 'verify.mjs', content: verifier },
    createJsonEntry('keys.json', share.trustDocument),
    ...(await listPackEntries(storage, share)),
  ];
  return [...entries, createChecksumEntry(share, pdf, entries)];
}

export async function streamCourtBundle(
  dependencies: Dependencies,
  share: Share,
  paper: Paper,
): Promise<Download> {
  const { checkedShare, pdf } = await createReport(dependencies, share, { paper, hasExhibitNumbers: true });
  try {
    const entries = await listBundleEntries(dependencies, checkedShare, pdf, paper);
    const { body, byteCount } = await streamZip(entries, checkedShare.checkedAt);
    body.on('close', () => pdf.body.destroy());
    return { fileName: getDownloadFileName(share, '-court-bundle.zip'), body, byteCount };
  } catch (error) {
    pdf.body.destroy();
    throw error;
  }
}

import type { Dependencies } from '../../dependencies';
import type { Download } from '../bundles/download';
import { getDownloadFileName } from '../bundles/file-names';
import { createBoundedQueue } from '../previews/bounded-queue';
import type { Share } from '../shares/share';
import type { Paper } from './layout/sheet';
import type { SpooledFile } from './spool-stream';
import { verifyShare, type CheckedShare } from './verify-share';
import type { ReportOptions } from './write-report';

// A collection can take fifty times as long as a pack, so it does not wait in the same queue.
const packQueue = createBoundedQueue({ name: 'report', concurrency: 2, maxWaitingCount: 16 });
const collectionQueue = createBoundedQueue({ name: 'collection report', concurrency: 1, maxWaitingCount: 4 });

/** Verifies the stored files and writes the PDF of the result. */
export function createReport(
  dependencies: Dependencies,
  share: Share,
  options: ReportOptions,
): Promise<{ checkedShare: CheckedShare; pdf: SpooledFile }> {
  return (share.collection ? collectionQueue : packQueue).run(async () => {
    // Imported on first use, to keep pdfkit out of the server's start-up.
    const [{ writeReport }, checkedShare] = await Promise.all([
      import('./write-report'),
      verifyShare(dependencies, share),
    ]);
    return { checkedShare, pdf: await writeReport(dependencies, checkedShare, options) };
  });
}

export async function renderReport(
  dependencies: Dependencies,
  share: Share,
  paper: Paper,
): Promise<Download> {
  const { pdf } = await createReport(dependencies, share, { paper, hasExhibitNumbers: false });
  return { fileName: getDownloadFileName(share, '-report.pdf'), body: pdf.body, byteCount: pdf.byteCount };
}

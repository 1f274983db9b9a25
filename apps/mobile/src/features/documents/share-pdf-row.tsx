import type { ReactNode } from 'react';
import { AppError } from '../../errors/app-error';
import { useAction } from '../../hooks/use-action';
import { DiskFullError, type FilePath } from '../../ports/files';
import { useServices, useUserServices } from '../../services-context';
import { cleanText } from '../../text/clean-text';
import { ActionRow } from '../../ui/action-row';
import type { ShareSource } from '../links/share-source';
import { getReportDirectory } from '../vault/image-paths';
import { loadDocumentUrl } from './load-document-url';

/** In code points. At 4 bytes each, the file name stays under the limit of 255 bytes. */
const MAX_NAME_LENGTH = 50;
/** ASCII punctuation, much of which is special in a path or a file URI, and control characters. */
const UNSAFE_CHARACTERS = /[^\w,()\u00a1-\uffff-]+/g;

export function SharePdfRow({ source }: { source: ShareSource }): ReactNode {
  const { files, shareSheet } = useServices().ports;
  const { user } = useUserServices();

  const sharePdf = useAction("Couldn't share the PDF", async () => {
    const path: FilePath = `${getReportDirectory(user.id)}/${source.id}/${getFileName(source.name)}`;
    await files.download(await loadDocumentUrl(source, 'pdf_url'), path).catch((cause: unknown) => {
      throw cause instanceof DiskFullError
        ? cause
        : new AppError('network_error', 'the PDF download failed', { cause });
    });
    await shareSheet.shareFile(path, 'application/pdf');
  });

  return (
    <ActionRow
      icon="document"
      title="Share PDF report"
      description={
        sharePdf.isRunning
          ? 'Checking every file and preparing the PDF…'
          : 'A file to attach to an e-mail or a claim.'
      }
      isBusy={sharePdf.isRunning}
      onPress={sharePdf.run}
    />
  );
}

function getFileName(name: string | null): string {
  const safeName = cleanText((name ?? '').replace(UNSAFE_CHARACTERS, ' '), MAX_NAME_LENGTH);
  return safeName === null ? 'Photo Proof report.pdf' : `Photo Proof - ${safeName}.pdf`;
}

import type { Dependencies } from '../../dependencies';
import type { Share } from '../shares/share';
import type { Download } from './download';
import { getDownloadFileName } from './file-names';
import { listPackEntries } from './list-pack-entries';
import { createPackReadme } from './pack-readme';
import { streamZip } from './stream-zip';

export async function streamPackZip(
  { storage, settings, clock }: Pick<Dependencies, 'storage' | 'settings' | 'clock'>,
  share: Share,
): Promise<Download> {
  const entries = [
    { path: 'README.txt', content: Buffer.from(createPackReadme(share, settings.PUBLIC_URL)) },
    ...(await listPackEntries(storage, share)),
  ];
  return { fileName: getDownloadFileName(share, '.zip'), ...(await streamZip(entries, clock.now())) };
}

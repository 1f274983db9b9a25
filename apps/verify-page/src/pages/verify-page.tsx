import { FileArchive } from 'lucide-preact';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { startVerification, type Verification } from '../checking/verification';
import { getReportTitle, Report } from '../report/report';
import { VerdictPanel } from '../report/verdict-panel';
import type { LocalFile } from '../sources/local-files';
import { Band } from '../ui/band';
import { DropZone } from '../ui/drop-zone';
import { FileButton } from '../ui/file-button';

export function VerifyPage(): JSX.Element {
  const [verification, setVerification] = useState<Verification | null>(null);

  function verifyFiles(files: LocalFile[]): void {
    setVerification(
      startVerification({
        loadSource: async () => (await import('../sources/load-bundle')).loadBundle(files),
        needsConsent: false,
      }),
    );
  }

  const title = verification && getReportTitle(verification);
  if (verification && title) {
    return (
      <>
        <Band overline="From your device" title={title} navigation={<a href="/verify">Check another</a>} />
        <Report verification={verification} />
      </>
    );
  }

  return (
    <>
      <Band overline="Verifier" title="Check a downloaded pack">
        <p>A pack outlives its link. See whether your copy is still exactly what was sealed.</p>
      </Band>
      <main class="sheet">
        {verification && <VerdictPanel verification={verification} />}
        <DropZone onFiles={verifyFiles}>
          <FileArchive size={48} strokeWidth={1.25} />
          <h2>Drop the zip here</h2>
          <p class="muted">A pack, a collection or a court bundle, zipped or unpacked.</p>
          <div class="actions">
            <FileButton
              label="Choose a zip"
              isPrimary
              inputAttributes={{ accept: '.zip,.json' }}
              onFiles={verifyFiles}
            />
            <FileButton
              label="Choose a folder"
              inputAttributes={{ webkitdirectory: true }}
              onFiles={verifyFiles}
            />
          </div>
        </DropZone>
        <dl class="title-block explanation">
          <div>
            <dt>Nothing is uploaded</dt>
            <dd>Your browser reads the files and runs every check on this device.</dd>
          </div>
          <div>
            <dt>What it trusts</dt>
            <dd>
              Only the <a href="/keys">keys that this site publishes</a>, never a key that comes with the
              files.
            </dd>
          </div>
          <div>
            <dt>Without this site</dt>
            <dd>
              Run the{' '}
              <a href="/verify.mjs" download>
                offline verifier
              </a>
              , or write your own from the <a href="/protocol">public protocol</a>.
            </dd>
          </div>
        </dl>
      </main>
    </>
  );
}

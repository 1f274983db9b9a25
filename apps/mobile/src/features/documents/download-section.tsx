import type { ReactNode } from 'react';
import { useAction } from '../../hooks/use-action';
import { useServices } from '../../services-context';
import { ActionRow } from '../../ui/action-row';
import { Section } from '../../ui/section';
import type { ShareSource } from '../links/share-source';
import { loadDocumentUrl } from './load-document-url';

const FAILURE_TITLE = "Couldn't start the download";

/** These files can reach gigabytes, so the browser's download manager fetches them. */
export function DownloadSection({ source }: { source: ShareSource }): ReactNode {
  const { browser } = useServices().ports;
  const downloadZip = useAction(FAILURE_TITLE, async () =>
    browser.open(await loadDocumentUrl(source, 'zip_url')),
  );
  const downloadCourtBundle = useAction(FAILURE_TITLE, async () =>
    browser.open(await loadDocumentUrl(source, 'court_bundle_url')),
  );
  return (
    <Section
      title="Download"
      description="A downloaded copy can be checked for ever, also after the link expires."
    >
      <ActionRow
        icon="zip"
        title="Zip of originals"
        isBusy={downloadZip.isRunning}
        onPress={downloadZip.run}
      />
      <ActionRow
        icon="court"
        title="Court bundle"
        description="Originals, numbered exhibits, a verifier and a draft declaration."
        isBusy={downloadCourtBundle.isRunning}
        onPress={downloadCourtBundle.run}
      />
    </Section>
  );
}

import type { ReactNode } from 'react';
import { ActionRow } from '../../ui/action-row';
import { Section } from '../../ui/section';
import { SharePdfRow } from '../documents/share-pdf-row';
import { getGeneralUrl, type ShareSource } from './share-source';
import { useLinkActions } from './use-link-actions';

interface ShareSectionProps {
  source: ShareSource;
  linksDescription: string;
  onOpenLinks: () => void;
}

export function ShareSection({ source, linksDescription, onOpenLinks }: ShareSectionProps): ReactNode {
  const { openLink } = useLinkActions(() => getGeneralUrl(source));
  return (
    <Section title="Share">
      <ActionRow
        icon="external"
        title="Open verify page"
        isBusy={openLink.isRunning}
        onPress={openLink.run}
      />
      <SharePdfRow source={source} />
      <ActionRow
        icon="link"
        title={`Links (${source.links.length})`}
        description={linksDescription}
        onPress={onOpenLinks}
      />
    </Section>
  );
}

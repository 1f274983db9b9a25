import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useServices, useUserServices } from '../../services-context';
import { Header } from '../../ui/header';
import { RequestState } from '../../ui/request-state';
import { ScrollScreen } from '../../ui/scroll-screen';
import { TextDialog } from '../../ui/text-dialog';
import { useCollectionDetail } from '../collections/use-collection-detail';
import { cleanLinkLabel, LINK_LABEL_FIELD } from './link-label';
import { LinkList } from './link-list';
import { createCollectionShareSource } from './share-source';

export function CollectionLinksScreen({ route }: ScreenProps<'CollectionLinks'>): ReactNode {
  const { collectionId } = route.params;
  const { shareSheet } = useServices().ports;
  const userServices = useUserServices();
  const { value: detail, errorCode, refresh } = useCollectionDetail(collectionId);
  const [isCreating, setIsCreating] = useState(false);

  if (!detail) {
    return (
      <ScrollScreen header={<Header title="Links" />}>
        <RequestState failureTitle="Can't load the links" errorCode={errorCode} onRetry={refresh} />
      </ScrollScreen>
    );
  }
  const source = createCollectionShareSource(userServices, detail, refresh);

  async function createLink(label: string): Promise<void> {
    const link = await userServices.collections.createLink(collectionId, { label: cleanLinkLabel(label) });
    await source.refresh();
    await shareSheet.shareText(link.verify_url);
  }

  return (
    <>
      <LinkList
        source={source}
        isStale={errorCode !== null}
        describeScope={() => 'Every pack, also those added later'}
        onCreate={() => setIsCreating(true)}
      />
      {isCreating && (
        <TextDialog
          title="New link"
          message="It shows every pack in this collection, also those you add later."
          field={LINK_LABEL_FIELD}
          submitLabel="Create and share"
          onSubmit={createLink}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

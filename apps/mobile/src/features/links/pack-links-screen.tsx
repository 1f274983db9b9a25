import type { Link, PackDetail } from '@photo-proof/api';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { Banner } from '../../ui/banner';
import { formatTwoDigits } from '../../ui/format-quantities';
import { MissingPack } from '../pack-detail/missing-pack';
import { usePackDetail } from '../pack-detail/use-pack-detail';
import { LinkList } from './link-list';
import { createPackShareSource } from './share-source';

export const PackLinksScreen = observer(function PackLinksScreen({
  navigation,
  route,
}: ScreenProps<'PackLinks'>): ReactNode {
  const { packId } = route.params;
  const userServices = useUserServices();
  const store = usePackDetail(packId);
  const { detail } = store;
  if (detail?.state !== 'sealed') return <MissingPack store={store} />;
  const collection = userServices.collections.findForPack(packId);

  return (
    <LinkList
      source={createPackShareSource(userServices, detail)}
      isStale={store.isStale}
      describeScope={(link) => describeScope(link, detail)}
      onCreate={() => navigation.navigate('NewPackLink', { packId })}
    >
      {collection?.hasLiveLink && (
        <Banner
          tone="info"
          message={`The links of “${collection.name}” also show this whole pack.`}
          action={{
            label: 'View',
            onPress: () => navigation.navigate('CollectionLinks', { collectionId: collection.id }),
          }}
        />
      )}
    </LinkList>
  );
});

function describeScope({ capture_indexes }: Link, { captures }: PackDetail): string {
  if (capture_indexes === null) return 'The whole pack';
  const ordinals = captures.flatMap(({ record }, position) =>
    capture_indexes.includes(record.index) ? formatTwoDigits(position + 1) : [],
  );
  return `${ordinals.length} of ${captures.length} captures (${ordinals.join(', ')})`;
}

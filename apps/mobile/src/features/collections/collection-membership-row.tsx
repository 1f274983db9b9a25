import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { ActionRow } from '../../ui/action-row';

/** Leads from one part of a job to the collection, whose link and PDF cover every part. */
export const CollectionMembershipRow = observer(function CollectionMembershipRow({
  packId,
}: {
  packId: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const collection = useUserServices().collections.findForPack(packId);
  if (!collection) return null;
  const { id, name, packCount } = collection;
  return (
    <ActionRow
      icon="collection"
      title="Open collection"
      description={packCount > 1 ? `Share all ${packCount} packs of “${name}” together.` : name}
      onPress={() => navigation.navigate('Collection', { collectionId: id }, { pop: true })}
    />
  );
});

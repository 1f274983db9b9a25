import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { formatCaptureCounts } from '../../ui/format-quantities';
import { UNTITLED_PACK } from '../../ui/pack-text';
import { getUnsealedStatus } from '../sealing/sealing-text';
import type { UnsealedPack } from '../sealing/unsealed-pack';
import { PackRow } from './pack-row';

interface UnsealedPackRowProps {
  pack: UnsealedPack;
  isCollectionHidden?: boolean;
}

export const UnsealedPackRow = observer(function UnsealedPackRow({
  pack,
  isCollectionHidden,
}: UnsealedPackRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { sealingQueue, collections } = useUserServices();
  return (
    <PackRow
      thumbnailUri={pack.thumbnailUri}
      placeholderIcon="camera"
      collectionName={isCollectionHidden ? undefined : collections.findForPack(pack.id)?.name}
      title={pack.title ?? UNTITLED_PACK}
      contents={formatCaptureCounts(pack.photoCount, pack.videoCount)}
      time={pack.capturedStart}
      status={getUnsealedStatus(pack, sealingQueue.getProgress(pack.id))}
      retention="Only on this phone"
      retentionIcon="phone"
      onPress={() =>
        navigation.navigate(pack.state === 'capturing' ? 'Camera' : 'Sealing', { packId: pack.id })
      }
    />
  );
});

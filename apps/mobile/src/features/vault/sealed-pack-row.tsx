import { EXPIRES_SOON_DAYS } from '@photo-proof/api';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services-context';
import { formatDate } from '../../ui/format-dates';
import { formatCaptureCounts } from '../../ui/format-quantities';
import { UNTITLED_PACK } from '../../ui/pack-text';
import { PackRow } from './pack-row';
import { DAY_MS } from './vault-filter';
import type { VaultRow } from './vault-store';

interface SealedPackRowProps extends VaultRow {
  isCollectionHidden?: boolean;
}

// The store rebuilds every row object when one thumbnail arrives, so the fields are compared one by one.
export const SealedPackRow = memo(function SealedPackRow({
  isCollectionHidden,
  ...pack
}: SealedPackRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useServices().ports;
  const expiryDate = formatDate(pack.available_until);
  const expiresSoon = Date.parse(pack.available_until) - clock.getWallTimeMs() <= EXPIRES_SOON_DAYS * DAY_MS;

  function openPack(): void {
    navigation.navigate('PackDetail', { packId: pack.id });
  }

  if (pack.state === 'expired') {
    return (
      <PackRow
        thumbnailUri={null}
        placeholderIcon="clock"
        title="Expired pack"
        contents="Erased"
        time={pack.sealed_at}
        status={{ tone: 'neutral', icon: 'dash', label: 'Expired' }}
        retention={`Kept until ${expiryDate}`}
        onPress={openPack}
      />
    );
  }
  return (
    <PackRow
      thumbnailUri={pack.thumbnailUri}
      placeholderIcon={pack.photo_count > 0 ? 'photo' : 'video'}
      collectionName={isCollectionHidden ? undefined : pack.collection?.name}
      title={pack.title ?? UNTITLED_PACK}
      contents={formatCaptureCounts(pack.photo_count, pack.video_count)}
      time={pack.sealed_at}
      status={{ tone: 'pass', icon: 'check', label: 'Sealed' }}
      retention={`Expires ${expiryDate}`}
      retentionIcon={expiresSoon ? 'clock' : undefined}
      onPress={openPack}
    />
  );
});

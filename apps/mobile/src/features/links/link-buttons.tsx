import type { ReactNode } from 'react';
import { ButtonRow } from '../../ui/button-row';
import { getGeneralUrl, type ShareSource } from './share-source';
import { useLinkActions } from './use-link-actions';

export function LinkButtons({ source }: { source: ShareSource }): ReactNode {
  const { copyLink, shareLink } = useLinkActions(() => getGeneralUrl(source));
  return (
    <ButtonRow
      buttons={[
        {
          variant: 'secondary',
          icon: 'copy',
          label: 'Copy link',
          isBusy: copyLink.isRunning,
          onPress: copyLink.run,
        },
        { icon: 'share', label: 'Share link', isBusy: shareLink.isRunning, onPress: shareLink.run },
      ]}
    />
  );
}

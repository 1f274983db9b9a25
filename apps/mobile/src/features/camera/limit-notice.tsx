import type { CaptureKind } from '@photo-proof/protocol/signing';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services-context';
import { Banner } from '../../ui/banner';
import { useAnnouncement } from '../../ui/use-announcement';
import { proposeCollection } from '../collections/propose-collection';
import { useAudienceConfirmation } from '../collections/use-audience-confirmation';
import { usePackLimitGuard } from '../plan/pack-limit';
import type { CameraStore } from './camera-store';

export const LimitNotice = observer(function LimitNotice({
  store,
  mode,
}: {
  store: CameraStore;
  mode: CaptureKind;
}): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useServices().ports;
  const confirmAudience = useAudienceConfirmation();
  const guardPackLimit = usePackLimitGuard();
  const { maxPhotoCount, maxVideoCount } = store.pack.limits;
  const isLimitReached =
    mode === 'photo' ? store.pack.isPhotoLimitReached : store.pack.isVideoLimitReached && !store.isRecording;
  const title = `Limit ${mode === 'photo' ? maxPhotoCount : maxVideoCount}`;
  useAnnouncement(isLimitReached ? title : null);

  const sealAndContinue = useAction("Couldn't start the next pack", async () => {
    const collection = store.collection ?? proposeCollection(store.pack.title, clock);
    if (!(await confirmAudience(collection))) return;
    const packId = await store.finishAndContinue(collection);
    // The same route stays mounted, so the camera keeps running with its torch and zoom.
    if (packId !== null) navigation.setParams({ packId });
  });

  if (!isLimitReached) return null;
  return (
    <Banner
      tone="caution"
      title={title}
      action={{
        label: 'Seal and continue',
        accessibilityLabel: 'Seal and continue in a new pack',
        isBusy: sealAndContinue.isRunning,
        isDisabled: !store.canFinish,
        onPress: () => guardPackLimit(sealAndContinue.run),
      }}
    />
  );
});

import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { Header } from '../../ui/header';
import { PROFILE_NAMES, UNTITLED_PACK } from '../../ui/pack-text';
import { ScrollScreen } from '../../ui/scroll-screen';
import { StaleNotice } from '../../ui/stale-notice';
import { CollectionMembershipRow } from '../collections/collection-membership-row';
import { CollectionNoticeBanner } from '../collections/collection-notice-banner';
import { DownloadSection } from '../documents/download-section';
import { LinkButtons } from '../links/link-buttons';
import { ShareSection } from '../links/share-section';
import { createPackShareSource } from '../links/share-source';
import { PendingPaymentBanner } from '../plan/checkout';
import { CaptureStrip } from './capture-strip';
import { ExpiryAlertOffer } from './expiry-alert-offer';
import { LayerSection, VerdictBanner } from './layer-section';
import { LocationSection } from './location-section';
import { MissingPack } from './missing-pack';
import { PackActions } from './pack-actions';
import { PackFacts } from './pack-facts';
import { usePackDetail } from './use-pack-detail';

export const PackDetailScreen = observer(function PackDetailScreen({
  navigation,
  route,
}: ScreenProps<'PackDetail'>): ReactNode {
  const { packId } = route.params;
  const userServices = useUserServices();
  const store = usePackDetail(packId);
  const { detail } = store;
  if (detail?.state !== 'sealed') return <MissingPack store={store} />;
  const source = createPackShareSource(userServices, detail);

  return (
    <ScrollScreen
      header={
        <Header overline={`${PROFILE_NAMES[detail.profile]} pack`} title={detail.title ?? UNTITLED_PACK} />
      }
      footer={<LinkButtons source={source} />}
    >
      {store.isStale && <StaleNotice onRefresh={store.refresh} />}
      <CollectionNoticeBanner packId={packId} />
      <PendingPaymentBanner checkout={detail.pending_payment} />
      <CaptureStrip
        captures={store.captures}
        onOpen={(position) => navigation.navigate('Gallery', { packId, position })}
      />
      <VerdictBanner detail={detail} />
      <CollectionMembershipRow packId={packId} />
      <PackFacts detail={detail} />
      <ExpiryAlertOffer />
      <ShareSection
        source={source}
        linksDescription="Share only some captures, or revoke a link."
        onOpenLinks={() => navigation.navigate('PackLinks', { packId })}
      />
      <LayerSection detail={detail} />
      <LocationSection detail={detail} mapUri={store.mapUri} />
      <DownloadSection source={source} />
      <PackActions store={store} detail={detail} />
    </ScrollScreen>
  );
});

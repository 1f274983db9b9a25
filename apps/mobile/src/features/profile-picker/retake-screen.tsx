import { formatCount } from '@photo-proof/protocol/presentation';
import { useCallback, type ReactNode } from 'react';
import { useRemoteValue } from '../../hooks/use-remote-value';
import type { ScreenProps } from '../../navigation/routes';
import { useServices, useUserServices } from '../../services-context';
import { Banner } from '../../ui/banner';
import { Header } from '../../ui/header';
import { RequestState } from '../../ui/request-state';
import { ScrollScreen } from '../../ui/scroll-screen';
import { proposeCollection } from '../collections/propose-collection';
import { NewPackForm } from './new-pack-form';

const HEADING = 'Photograph again';

export function RetakeScreen({ route }: ScreenProps<'Retake'>): ReactNode {
  const { packId } = route.params;
  const { clock } = useServices().ports;
  const { planRetake } = useUserServices();
  const {
    value: plan,
    errorCode,
    refresh,
  } = useRemoteValue(useCallback(() => planRetake(packId), [planRetake, packId]));

  if (!plan) {
    return (
      <ScrollScreen header={<Header title={HEADING} />}>
        <RequestState failureTitle="Can't load the earlier photos" errorCode={errorCode} onRetry={refresh} />
      </ScrollScreen>
    );
  }
  return (
    <NewPackForm
      heading={HEADING}
      retake={plan}
      initialCollection={plan.collection ?? proposeCollection(plan.title, clock)}
    >
      <Banner
        tone="info"
        icon="repeat"
        title={`${formatCount(plan.guideCount, 'photo')} to take again`}
        message="Each earlier photo shows faintly over the camera, so you can line up the same view. The collection's link and PDF show each pair side by side."
      />
    </NewPackForm>
  );
}

import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services-context';
import { Banner } from '../../ui/banner';

export const ExpiredSessionBanner = observer(function ExpiredSessionBanner(): ReactNode {
  const { session } = useServices();
  const navigation = useAppNavigation();
  if (!session.isExpired) return null;
  return (
    <Banner
      tone="caution"
      title="Sign in again"
      message="You can keep capturing. Packs are sealed once you sign in."
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
    />
  );
});

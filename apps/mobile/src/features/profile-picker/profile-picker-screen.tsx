import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { NewPackForm } from './new-pack-form';

export const ProfilePickerScreen = observer(function ProfilePickerScreen({
  route,
}: ScreenProps<'ProfilePicker'>): ReactNode {
  const { collections } = useUserServices();
  const collection = collections.options.find((option) => option.id === route.params?.collectionId);
  return <NewPackForm heading="New pack" initialCollection={collection ?? null} />;
});

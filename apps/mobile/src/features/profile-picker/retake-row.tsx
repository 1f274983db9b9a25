import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { ActionRow } from '../../ui/action-row';
import { usePackLimitGuard } from '../plan/pack-limit';

export function RetakeRow({ packId }: { packId: string }): ReactNode {
  const navigation = useAppNavigation();
  const guardPackLimit = usePackLimitGuard();
  return (
    <ActionRow
      icon="repeat"
      title="Photograph again"
      description="The same views, for before and after."
      onPress={() => guardPackLimit(() => navigation.navigate('Retake', { packId }))}
    />
  );
}

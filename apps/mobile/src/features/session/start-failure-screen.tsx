import type { ReactNode } from 'react';
import { useServices } from '../../services-context';
import { Band } from '../../ui/band';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/scroll-screen';

export function StartFailureScreen(): ReactNode {
  const { session } = useServices();
  return (
    <ScrollScreen header={<Band />} footer={<Button label="Retry" icon="retry" onPress={session.start} />}>
      <EmptyState
        icon="warning"
        title="Photo Proof couldn't start"
        message="It can't open its data. Free some storage and retry. Don't uninstall the app or clear its data: packs that are not sealed yet exist only on this phone."
      />
    </ScrollScreen>
  );
}

import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Row } from './row';
import { StatusLabel } from './status-label';
import { Text } from './text';

/** Marks cached content that the server has not confirmed. */
export function StaleNotice({ onRefresh }: { onRefresh: () => void }): ReactNode {
  return (
    <Row
      accessibilityHint="Refreshes"
      onPress={onRefresh}
      leading={<StatusLabel isFilled tone="caution" icon="offline" label="stale" />}
      trailing={<Icon name="retry" color="accent" />}
    >
      <Text variant="secondary" color="textMuted">
        Showing this phone's copy
      </Text>
    </Row>
  );
}

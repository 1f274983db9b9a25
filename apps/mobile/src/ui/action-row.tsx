import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { Spinner } from './spinner';
import { Text } from './text';

export interface ActionRowProps {
  icon: IconName;
  title: string;
  description?: string;
  onPress: () => void;
  isBusy?: boolean;
  isDestructive?: boolean;
}

export function ActionRow({
  icon,
  title,
  description,
  onPress,
  isBusy,
  isDestructive,
}: ActionRowProps): ReactNode {
  return (
    <Row
      aria-busy={isBusy}
      isDisabled={isBusy}
      onPress={onPress}
      leading={<Icon name={icon} color={isDestructive ? 'fail' : 'accent'} size={24} />}
      trailing={isBusy ? <Spinner /> : <Icon name="chevronRight" color="textMuted" />}
    >
      <Text variant="strong" color={isDestructive ? 'fail' : 'text'}>
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="secondary" color="textMuted">
          {description}
        </Text>
      )}
    </Row>
  );
}

import type { Link } from '@photo-proof/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useUserServices } from '../../services-context';
import { Button } from '../../ui/button';
import { useConfirmation } from '../../ui/confirmation';
import { formatDate } from '../../ui/format-dates';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useLinkActions } from './use-link-actions';

interface LinkRowProps {
  link: Link;
  /** What the link shows. */
  scope: string;
  onRevoked: () => Promise<unknown>;
}

export function LinkRow({ link, scope, onRevoked }: LinkRowProps): ReactNode {
  const { api } = useUserServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { shareLink, copyLink, openLink } = useLinkActions(() => link.verify_url);
  const name = link.label ?? (link.capture_indexes === null ? 'General link' : 'Link without a label');

  const revokeLink = useAction("Couldn't revoke the link", async () => {
    const isConfirmed = await requestConfirmation({
      title: `Revoke “${name}”?`,
      message:
        'It stops working at once, for everyone who has it. Other links, and copies already downloaded, are not affected.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.revokeLink(link.slug);
    await onRevoked();
    showToast('Link revoked');
  });

  return (
    <Row style={styles.row}>
      <Text variant="strong">{name}</Text>
      <Text variant="secondary" color="textMuted">
        {scope} · Created {formatDate(link.created_at)}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="plain"
          icon="share"
          label="Share"
          accessibilityLabel={`Share ${name}`}
          onPress={shareLink.run}
        />
        <IconButton icon="copy" color="accent" label={`Copy ${name}`} onPress={copyLink.run} />
        <IconButton icon="external" color="accent" label={`Open ${name}`} onPress={openLink.run} />
        <Button
          variant="plainDestructive"
          label="Revoke"
          accessibilityLabel={`Revoke ${name}`}
          isBusy={revokeLink.isRunning}
          onPress={revokeLink.run}
          style={styles.revoke}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginHorizontal: -12 },
  revoke: { marginStart: 'auto' },
});

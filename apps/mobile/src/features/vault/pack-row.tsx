import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/icon';
import { Row } from '../../ui/row';
import { StatusLabel, type Status } from '../../ui/status-label';
import { Text } from '../../ui/text';
import { Thumbnail } from '../../ui/thumbnail';

interface PackRowProps {
  thumbnailUri: string | null;
  placeholderIcon: IconName;
  collectionName?: string;
  title: string;
  summary: string;
  status: Status;
  /** Where, or until when, the pack is kept. */
  retention: string;
  /** Marks `retention` as something to act on. */
  retentionIcon?: IconName;
  onPress: () => void;
}

export function PackRow({
  thumbnailUri,
  placeholderIcon,
  collectionName,
  title,
  summary,
  status,
  retention,
  retentionIcon,
  onPress,
}: PackRowProps): ReactNode {
  return (
    <Row
      onPress={onPress}
      leading={<Thumbnail uri={thumbnailUri} placeholderIcon={placeholderIcon} style={styles.thumbnail} />}
    >
      {collectionName !== undefined && !title.startsWith(collectionName) && (
        <Text variant="label" color="accent" numberOfLines={1}>
          {collectionName}
        </Text>
      )}
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="secondary" color="textMuted">
        {summary}
      </Text>
      <View style={styles.statuses}>
        <StatusLabel {...status} />
        <View style={styles.retention}>
          {retentionIcon && <Icon name={retentionIcon} color="caution" size={14} />}
          <Text
            variant="secondary"
            color={retentionIcon ? 'caution' : 'textMuted'}
            style={styles.retentionText}
          >
            {retention}
          </Text>
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, alignSelf: 'flex-start' },
  statuses: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  retention: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4 },
  retentionText: { flexShrink: 1 },
});

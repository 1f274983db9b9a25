import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../ui/format-dates';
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
  contents: string;
  time: string;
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
  contents,
  time,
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
      <View style={styles.line}>
        <Text variant="secondary" color="textMuted">
          {contents}
        </Text>
        <Text variant="secondary" color="textMuted">
          {formatDateTime(time)}
        </Text>
      </View>
      <View style={styles.line}>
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
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  retention: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4 },
  retentionText: { flexShrink: 1 },
});

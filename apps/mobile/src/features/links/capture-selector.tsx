import { getCaptureLabel } from '@photo-proof/protocol/presentation';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createStylesHook, GUTTER, PRESSED_OPACITY } from '../../ui/theme';
import { Thumbnail } from '../../ui/thumbnail';
import type { DetailCapture } from '../pack-detail/pack-detail-store';

interface CaptureSelectorProps {
  captures: DetailCapture[];
  selectedIndexes: number[];
  onChange: (selectedIndexes: number[]) => void;
}

export function CaptureSelector({ captures, selectedIndexes, onChange }: CaptureSelectorProps): ReactNode {
  const styles = useStyles();
  const allIndexes = captures.map(({ record }) => record.index);
  const isAllSelected = selectedIndexes.length === captures.length;

  function toggleIndex(toggledIndex: number): void {
    onChange(
      selectedIndexes.includes(toggledIndex)
        ? selectedIndexes.filter((index) => index !== toggledIndex)
        : [...selectedIndexes, toggledIndex],
    );
  }

  return (
    <Section
      title="What the link shows"
      description="The chosen captures still verify. The page says how many are left out, and always shows the pack's title and note."
    >
      <Row
        style={styles.summary}
        trailing={
          <Button
            variant="plain"
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => onChange(isAllSelected ? [] : allIndexes)}
          />
        }
      >
        <Text variant="strong" accessibilityLiveRegion="polite">
          {selectedIndexes.length} of {captures.length} selected
        </Text>
      </Row>
      <View style={styles.grid}>
        {captures.map(({ record, thumbnailUri }, position) => {
          const isSelected = selectedIndexes.includes(record.index);
          return (
            <Pressable
              key={record.index}
              role="checkbox"
              aria-label={getCaptureLabel(record.kind, position + 1)}
              accessibilityHint={record.caption ?? undefined}
              aria-checked={isSelected}
              onPress={() => toggleIndex(record.index)}
              style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
            >
              <Thumbnail
                uri={thumbnailUri}
                placeholderIcon={record.kind}
                ordinal={position + 1}
                isVideo={record.kind === 'video'}
                style={[styles.thumbnail, !isSelected && styles.excluded]}
              />
              <View style={[styles.box, isSelected && styles.checkedBox]}>
                {isSelected && <Icon name="check" color="onAccent" size={18} />}
              </View>
            </Pressable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { paddingVertical: 4, paddingEnd: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: GUTTER - 2 },
  cell: { width: '33.33%', padding: 2 },
  thumbnail: { aspectRatio: 1 },
  excluded: { opacity: 0.4 },
  box: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.ruleStrong,
    backgroundColor: colors.surface,
  },
  checkedBox: { borderColor: colors.onAccent, backgroundColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
}));

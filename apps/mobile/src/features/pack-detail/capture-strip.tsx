import { getCaptureLabel } from '@photo-proof/protocol/presentation';
import type { ReactNode } from 'react';
import { FlatList, Pressable, useWindowDimensions } from 'react-native';
import { createStylesHook, PRESSED_OPACITY } from '../../ui/theme';
import { Thumbnail } from '../../ui/thumbnail';
import type { DetailCapture } from './pack-detail-store';

const TILE_HEIGHT = 184;
const MIN_TILE_WIDTH = 144;
const TILE_GAP = 2;

interface CaptureStripProps {
  captures: DetailCapture[];
  onOpen: (position: number) => void;
}

export function CaptureStrip({ captures, onOpen }: CaptureStripProps): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const width = Math.max((window.width + TILE_GAP) / captures.length - TILE_GAP, MIN_TILE_WIDTH);
  return (
    <FlatList
      horizontal
      data={captures}
      keyExtractor={({ record }) => String(record.index)}
      initialNumToRender={4}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
      renderItem={({ item: { record, thumbnailUri }, index: position }) => (
        <Pressable
          role="button"
          aria-label={getCaptureLabel(record.kind, position + 1)}
          accessibilityHint={record.caption ?? undefined}
          onPress={() => onOpen(position)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <Thumbnail
            uri={thumbnailUri}
            placeholderIcon={record.kind}
            ordinal={position + 1}
            isVideo={record.kind === 'video'}
            style={{ width, height: TILE_HEIGHT }}
          />
        </Pressable>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexGrow: 0, backgroundColor: colors.band },
  tiles: { gap: TILE_GAP },
  pressed: { opacity: PRESSED_OPACITY },
}));

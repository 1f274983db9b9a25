import { formatCount, getCaptureLabel } from '@photo-proof/protocol/presentation';
import { observer } from 'mobx-react-lite';
import { memo, useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/icon';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { createStylesHook, GUTTER, MAX_FIXED_FONT_SCALE, PRESSED_OPACITY } from '../../ui/theme';
import { Thumbnail } from '../../ui/thumbnail';
import { useAnnouncement } from '../../ui/use-announcement';
import type { CameraItem } from './camera-item';
import type { CameraStore } from './camera-store';

const THUMBNAIL_SIZE = 56;

interface ThumbnailStripProps {
  store: CameraStore;
  packId: string;
}

export const ThumbnailStrip = observer(function ThumbnailStrip({
  store,
  packId,
}: ThumbnailStripProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const savedCount = store.items.filter((item) => item.status === 'saved').length;
  useAnnouncement(savedCount > 0 ? `${formatCount(savedCount, 'capture')} signed and saved` : null);

  if (store.items.length === 0) {
    return (
      <View style={styles.strip}>
        <Text
          variant="secondary"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.hint}
        >
          Tap a capture here to caption or discard it.
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
        contentContainerStyle={styles.items}
      >
        {store.items.map((item, position) => (
          <StripItem
            key={item.index}
            {...item}
            packId={packId}
            position={position}
            isDisabled={store.isRecording || store.isFinishing}
          />
        ))}
      </ScrollView>
    </View>
  );
});

interface StripItemProps extends CameraItem {
  packId: string;
  position: number;
  isDisabled: boolean;
}

// Its props are primitives, so a shutter press renders only the new item.
const StripItem = memo(function StripItem({
  kind,
  status,
  thumbnailUri,
  packId,
  position,
  isDisabled,
}: StripItemProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const ordinal = position + 1;
  const isSaved = status === 'saved';
  return (
    <Pressable
      role="button"
      aria-label={`${getCaptureLabel(kind, ordinal)}, ${isSaved ? 'signed and saved' : 'saving'}`}
      disabled={isDisabled}
      onPress={() => navigation.navigate('CaptureReview', { packId, position })}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Thumbnail
        uri={thumbnailUri}
        placeholderIcon={kind}
        ordinal={ordinal}
        isVideo={kind === 'video'}
        style={styles.thumbnail}
      >
        <View style={[styles.mark, isSaved && styles.savedMark]}>
          {isSaved ? <Icon name="check" color="onAccent" size={16} /> : <Spinner size={14} />}
        </View>
      </Thumbnail>
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  strip: { height: THUMBNAIL_SIZE + 16, justifyContent: 'center' },
  hint: { paddingHorizontal: GUTTER, textAlign: 'center' },
  items: { alignItems: 'center', gap: 8, paddingHorizontal: GUTTER },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  mark: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.band,
  },
  savedMark: { backgroundColor: colors.pass },
  pressed: { opacity: PRESSED_OPACITY },
}));

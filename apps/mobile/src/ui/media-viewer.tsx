import { memo, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType, type Size } from 'react-native-zoom-toolkit';
import { useServices } from '../services-context';
import { formatTwoDigits } from './format-quantities';
import { IconButton } from './icon-button';
import { MediaSlide, SlideContext, type MediaItem } from './media-slide';
import { Text } from './text';
import { createStylesHook } from './theme';

interface MediaViewerProps {
  items: MediaItem[];
  position: number;
  /** Must be stable. */
  onPositionChange: (position: number) => void;
}

/** Swipe, pinch and double-tap for photos, playback for videos, and buttons that need no gesture. */
export function MediaViewer({ items, position, onPositionChange }: MediaViewerProps): ReactNode {
  const styles = useStyles();
  const { VideoPlayer } = useServices().ports;
  const galleryRef = useRef<GalleryRefType>(null);
  const [frame, setFrame] = useState<Size<number>>({ width: 0, height: 0 });
  const [zoomedPosition, setZoomedPosition] = useState<number | null>(null);
  const [initialPosition] = useState(position);
  const currentItem = items[position];

  function showPosition(nextPosition: number): void {
    galleryRef.current?.setIndex(nextPosition);
    onPositionChange(nextPosition);
  }

  return (
    <>
      <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <SlideContext value={{ items, frame, zoomedPosition }}>
          <Slides
            galleryRef={galleryRef}
            count={items.length}
            initialIndex={initialPosition}
            onIndexChange={onPositionChange}
            onZoomBegin={setZoomedPosition}
          />
        </SlideContext>
        {/* Above the gallery, whose gesture layer would take the touches meant for the player's controls. */}
        {currentItem?.kind === 'video' && currentItem.originalUri !== null && (
          <VideoPlayer
            key={position}
            uri={currentItem.originalUri}
            accessibilityLabel={currentItem.label}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.pager}>
        <IconButton
          icon="chevronLeft"
          label="Previous"
          isDisabled={position === 0}
          onPress={() => showPosition(position - 1)}
        />
        <Text
          variant="mono"
          accessibilityLiveRegion="polite"
          aria-label={`${position + 1} of ${items.length}`}
        >
          {formatTwoDigits(position + 1)} / {formatTwoDigits(items.length)}
        </Text>
        <IconButton
          icon="chevronRight"
          label="Next"
          isDisabled={position === items.length - 1}
          onPress={() => showPosition(position + 1)}
        />
      </View>
    </>
  );
}

interface SlidesProps {
  galleryRef: Ref<GalleryRefType>;
  count: number;
  initialIndex: number;
  onIndexChange: (position: number) => void;
  onZoomBegin: (position: number) => void;
}

// `Gallery` resets its zoom whenever it renders, so whatever changes reaches the slides through a context.
const Slides = memo(function Slides({ galleryRef, count, ...galleryProps }: SlidesProps): ReactNode {
  return (
    <Gallery
      ref={galleryRef}
      data={Array.from({ length: count })}
      renderItem={(_item, position) => <MediaSlide position={position} />}
      windowSize={3}
      maxScale={4}
      {...galleryProps}
    />
  );
});

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 24 },
}));

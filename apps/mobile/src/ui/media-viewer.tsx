import type { CaptureKind } from '@photo-proof/protocol/signing';
import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType, type Size } from 'react-native-zoom-toolkit';
import { useServices } from '../services-context';
import { EmptyState } from './empty-state';
import { formatTwoDigits } from './format-quantities';
import { IconButton } from './icon-button';
import { Text } from './text';
import { createStylesHook } from './theme';

export interface MediaItem {
  kind: CaptureKind;
  label: string;
  /** For a photo, a reduced copy where there is one. */
  uri: string | null;
  /** Loaded only once the user zooms in. */
  originalUri: string | null;
}

interface MediaViewerProps {
  items: MediaItem[];
  position: number;
  onPositionChange: (position: number) => void;
}

/** Swipe, pinch and double-tap for photos, playback for videos, and buttons that need no gesture. */
export function MediaViewer({ items, position, onPositionChange }: MediaViewerProps): ReactNode {
  const styles = useStyles();
  const { VideoPlayer } = useServices().ports;
  const galleryRef = useRef<GalleryRefType>(null);
  const [frame, setFrame] = useState<Size<number>>({ width: 0, height: 0 });
  const [zoomedPosition, setZoomedPosition] = useState<number | null>(null);
  const currentItem = items[position];

  function showPosition(nextPosition: number): void {
    galleryRef.current?.setIndex(nextPosition);
    onPositionChange(nextPosition);
  }

  return (
    <>
      <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={items}
          initialIndex={position}
          windowSize={3}
          onIndexChange={onPositionChange}
          onZoomBegin={setZoomedPosition}
          renderItem={(item, itemPosition) =>
            item.kind === 'photo' ? (
              <Photo item={item} frame={frame} isZoomed={itemPosition === zoomedPosition} />
            ) : (
              <View />
            )
          }
        />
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
        <Text variant="mono" aria-live="polite" aria-label={`${position + 1} of ${items.length}`}>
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

function Photo({
  item,
  frame,
  isZoomed,
}: {
  item: MediaItem;
  frame: Size<number>;
  isZoomed: boolean;
}): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const [failedUri, setFailedUri] = useState<string | null>();
  if (failedUri === item.uri) {
    return (
      <EmptyState
        icon="offline"
        title="Can't show this photo"
        message="Check your connection and open it again."
      />
    );
  }
  return (
    <View style={fitContainer(aspectRatio, frame)}>
      <Image
        source={item.uri}
        accessibilityLabel={item.label}
        contentFit="contain"
        cachePolicy="memory"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setFailedUri(item.uri)}
        style={StyleSheet.absoluteFill}
      />
      {isZoomed && (
        <Image
          source={item.originalUri}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 24 },
}));

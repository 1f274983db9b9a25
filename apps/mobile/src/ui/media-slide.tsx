import type { CaptureKind } from '@photo-proof/protocol/signing';
import { Image } from 'expo-image';
import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, type Size } from 'react-native-zoom-toolkit';
import { EmptyState } from './empty-state';
import { Icon } from './icon';

export interface MediaItem {
  kind: CaptureKind;
  label: string;
  /** For a photo, a reduced copy where there is one. */
  uri: string | null;
  /** Shown until `uri` has loaded. */
  thumbnailUri: string | null;
  /** A photo's is loaded only once the user zooms in. Null while it is unavailable. */
  originalUri: string | null;
}

interface SlideContent {
  items: MediaItem[];
  frame: Size<number>;
  zoomedPosition: number | null;
}

export const SlideContext = createContext<SlideContent | null>(null);

export function MediaSlide({ position }: { position: number }): ReactNode {
  const content = use(SlideContext);
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const item = content?.items[position];
  if (!item) return null;

  if (item.kind === 'video' && item.originalUri !== null)
    return <Icon name="video" color="textMuted" size={48} />;
  if (item.kind === 'video' || item.uri === null) {
    return (
      <EmptyState
        icon={item.kind}
        title={`Can't show this ${item.kind} yet`}
        message="It is still being saved, or needs a connection."
      />
    );
  }
  return (
    <View style={fitContainer(aspectRatio, content.frame)}>
      <Image
        accessible
        accessibilityLabel={item.label}
        source={item.uri}
        placeholder={item.thumbnailUri}
        contentFit="contain"
        placeholderContentFit="contain"
        cachePolicy="memory"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={StyleSheet.absoluteFill}
      />
      {position === content.zoomedPosition && (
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

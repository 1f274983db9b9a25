import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { createStylesHook, GUTTER } from '../../ui/theme';
import type { RetakeStore } from './retake-store';

const GUIDE_OPACITY = 0.4;

interface GuideOverlayProps {
  guide: NonNullable<RetakeStore['guide']>;
  onSkip: () => void;
}

/** The earlier photo, translucent over the preview. */
export function GuideOverlay({ guide, onSkip }: GuideOverlayProps): ReactNode {
  const styles = useStyles();
  const [isShown, setIsShown] = useState(true);
  const [isLandscape, setIsLandscape] = useState(false);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  // The screen stays in portrait when the phone is turned, so a landscape photo is turned to match.
  const rotatedFrame = { width: frame.height, height: frame.width, transform: [{ rotate: '90deg' }] };

  return (
    <>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      >
        {isShown && (
          <Image
            source={guide.uri}
            accessibilityLabel="Earlier photo"
            contentFit="contain"
            cachePolicy="memory"
            onLoad={({ source }) => setIsLandscape(source.width > source.height)}
            style={[styles.image, isLandscape ? rotatedFrame : frame]}
          />
        )}
      </View>
      <View style={styles.bar}>
        <View accessible aria-live="polite" style={styles.texts}>
          <Text variant="label">
            Match photo {guide.ordinal} of {guide.total}
          </Text>
          {guide.caption !== null && (
            <Text variant="secondary" numberOfLines={2}>
              {guide.caption}
            </Text>
          )}
        </View>
        <IconButton
          icon={isShown ? 'hide' : 'show'}
          label={isShown ? 'Hide the earlier photo' : 'Show the earlier photo'}
          onPress={() => setIsShown(!isShown)}
        />
        <Button variant="plain" label="Skip" onPress={onSkip} />
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  image: { opacity: GUIDE_OPACITY },
  bar: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: GUTTER,
    paddingEnd: 4,
    backgroundColor: colors.scrim,
  },
  texts: { flex: 1, paddingVertical: 4 },
}));

import type { PackDetail } from '@photo-proof/api';
import { describeLocation } from '@photo-proof/protocol/presentation';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Section } from '../../ui/section';
import { createStylesHook, useIsDark } from '../../ui/theme';
import { TitleBlock, TitleBlockCell } from '../../ui/title-block';

export function LocationSection({
  detail,
  mapUri,
}: {
  detail: PackDetail;
  mapUri: string | null;
}): ReactNode {
  const styles = useStyles();
  const isDark = useIsDark();
  const capture = detail.captures.find(({ record }) => record.lat !== null) ?? detail.captures[0];
  if (!capture) return null;
  return (
    <Section title="Location">
      {mapUri !== null && (
        <Image
          source={mapUri}
          accessible
          accessibilityLabel="Map of the location"
          cachePolicy="memory"
          style={[styles.map, isDark && styles.dimmed]}
        />
      )}
      <TitleBlock>
        <TitleBlockCell
          label="Coordinates"
          value={describeLocation(capture.record)}
          detail={detail.nearest_town === null ? undefined : `Near ${detail.nearest_town}`}
          isMono={capture.record.lat !== null}
        />
      </TitleBlock>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  map: { width: '100%', aspectRatio: 5 / 3, backgroundColor: colors.accentSurface },
  dimmed: { opacity: 0.88 },
}));

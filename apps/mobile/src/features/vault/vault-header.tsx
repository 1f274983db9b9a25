import { PLANS } from '@photo-proof/api';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { Band } from '../../ui/band';
import { DraftingGrid } from '../../ui/drafting-grid';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { LogoMark } from '../../ui/logo-mark';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { createStylesHook, GUTTER, MAX_FIXED_FONT_SCALE, MIN_TARGET_SIZE } from '../../ui/theme';

export function VaultHeader(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Band>
      <DraftingGrid />
      <View style={styles.titleRow}>
        <LogoMark size={24} />
        <Text
          role="heading"
          variant="display"
          color="onBand"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.title}
        >
          Vault
        </Text>
        <IconButton
          icon="search"
          label="Search"
          color="onBand"
          onPress={() => navigation.navigate('Search')}
        />
        <IconButton
          icon="collection"
          label="Collections"
          color="onBand"
          onPress={() => navigation.navigate('Collections')}
        />
        <IconButton
          icon="settings"
          label="Settings"
          color="onBand"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <UsageBar />
    </Band>
  );
}

const UsageBar = observer(function UsageBar(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { details } = useUserServices().account;
  const planName = details ? `${PLANS[details.tier].name} plan` : 'Plan';
  return (
    <Pressable
      role="button"
      aria-label={
        details ? `${planName}, ${details.packs_used} of ${details.pack_limit} packs used` : planName
      }
      onPress={() => navigation.navigate('Plan')}
      style={({ pressed }) => [styles.usage, pressed && styles.pressed]}
    >
      <View style={styles.usageLabels}>
        <Text variant="label" color="onBandMuted" style={styles.planName}>
          {planName}
        </Text>
        {details && (
          <Text variant="mono" color="onBand">
            {details.packs_used}/{details.pack_limit}
          </Text>
        )}
        <Icon name="chevronRight" color="onBandMuted" size={16} />
      </View>
      <View aria-hidden>
        <ProgressBar
          label="Packs used"
          fraction={details ? details.packs_used / details.pack_limit : 0}
          color="onBand"
          trackColor="bandRule"
        />
      </View>
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: GUTTER,
    paddingEnd: 4,
    paddingTop: 8,
  },
  title: { flex: 1, marginStart: 12 },
  usage: {
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: GUTTER,
    borderBottomWidth: 1,
    borderColor: colors.bandEdge,
  },
  usageLabels: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 20 },
  planName: { flex: 1 },
  pressed: { backgroundColor: colors.pressed },
}));

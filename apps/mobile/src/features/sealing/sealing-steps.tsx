import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMegabytes, formatTwoDigits } from '../../ui/format-quantities';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/row';
import { Spinner } from '../../ui/spinner';
import { StatusLabel } from '../../ui/status-label';
import { Text } from '../../ui/text';
import { createStylesHook, GUTTER } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { STEP_NAMES } from './sealing-text';
import type { SealingProgress } from './seal-pack';

const STEPS = [
  { id: 'uploading', description: 'The originals go to your vault.' },
  { id: 'attesting', description: 'Google Play checks this phone.' },
  { id: 'sealing', description: 'The server checks and signs.' },
  { id: 'sealed', description: 'The link is ready to share.' },
] as const;

export const SealingSteps = observer(function SealingSteps({
  progress,
}: {
  progress: SealingProgress;
}): ReactNode {
  const styles = useStyles();
  const { step, sentBytes, totalBytes } = progress;
  const activePosition = step === 'sealed' ? STEPS.length : STEPS.findIndex(({ id }) => id === step);
  const isUploaded = activePosition > 0;
  const fraction = isUploaded ? 1 : sentBytes / Math.max(totalBytes, 1);
  useAnnouncement(step === 'waiting' ? null : STEP_NAMES[step]);

  return (
    <>
      <View style={styles.progress}>
        <View style={styles.figures}>
          <Text variant="display">{Math.floor(fraction * 100)}%</Text>
          {totalBytes > 0 && (
            <Text variant="mono" color="textMuted">
              {formatMegabytes(sentBytes)} of {formatMegabytes(totalBytes)}
            </Text>
          )}
        </View>
        <ProgressBar label="Upload" fraction={fraction} color={step === 'sealed' ? 'pass' : 'accent'} />
      </View>
      {STEPS.map(({ id, description }, position) => (
        <Row
          key={id}
          accessible
          aria-busy={position === activePosition}
          style={position === activePosition && styles.activeStep}
          leading={
            <Text variant="mono" color="textMuted">
              {formatTwoDigits(position + 1)}
            </Text>
          }
          trailing={
            <View style={styles.stepStatus}>
              {position < activePosition && <StatusLabel tone="pass" icon="check" label="Done" />}
              {position === activePosition && <Spinner />}
            </View>
          }
        >
          <Text variant="strong" color={position <= activePosition ? 'text' : 'textMuted'}>
            {STEP_NAMES[id]}
          </Text>
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        </Row>
      ))}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  progress: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 24,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  activeStep: { backgroundColor: colors.accentSurface },
  stepStatus: { minWidth: 52, alignItems: 'flex-end' },
}));

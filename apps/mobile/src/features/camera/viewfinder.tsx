import type { CaptureKind, LocationStatus } from '@photo-proof/protocol/signing';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../ui/banner';
import { describeError } from '../../ui/describe-error';
import { formatDuration } from '../../ui/format-quantities';
import { StatusLabel, type Status } from '../../ui/status-label';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, createStylesHook } from '../../ui/theme';
import type { CameraStore } from './camera-store';
import { GuideOverlay } from './guide-overlay';
import { LimitNotice } from './limit-notice';

const LOCATION_PROBLEMS: Record<Exclude<LocationStatus, 'ok'>, Status> = {
  no_fix: { tone: 'caution', icon: 'locationOff', label: 'No GPS fix' },
  disabled: { tone: 'caution', icon: 'locationOff', label: 'Location is off' },
  denied: { tone: 'caution', icon: 'locationOff', label: 'Location denied' },
  mocked: { tone: 'fail', icon: 'warning', label: 'Mock location' },
};

interface ViewfinderProps {
  store: CameraStore;
  mode: CaptureKind;
  isMuted: boolean;
  /** The live preview. */
  children: ReactNode;
}

/** Notices lie over the preview, so that neither the frame nor the shutter moves when one appears. */
export const Viewfinder = observer(function Viewfinder({
  store,
  mode,
  isMuted,
  children,
}: ViewfinderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {children}
      {store.retake?.guide && mode === 'photo' && !store.pack.isPhotoLimitReached && (
        <GuideOverlay guide={store.retake.guide} onSkip={store.retake.skipGuide} />
      )}
      <View style={styles.indicators}>
        <StatusLabel isFilled {...getLocationStatus(store.location)} />
        {isMuted && <StatusLabel isFilled tone="caution" icon="warning" label="No sound" />}
        {store.recorder && (
          <View style={styles.countdown}>
            <View style={styles.recordingMark} />
            <Text role="timer" variant="counter">
              {formatDuration(store.recorder.remainingSeconds * 1000)} left
            </Text>
          </View>
        )}
      </View>
      <View style={styles.notices}>
        {store.error && (
          <Banner
            tone="fail"
            title="Not saved"
            message={describeError(store.error)}
            action={{ label: 'OK', onPress: store.dismissError }}
          />
        )}
        {store.retake && !store.retake.guide && (
          <Banner tone="pass" message="That was the last earlier photo. Add more, or tap Done." />
        )}
        <LimitNotice store={store} mode={mode} />
      </View>
    </View>
  );
});

function getLocationStatus({ status, accuracyM }: CameraStore['location']): Status {
  if (status !== 'ok') return LOCATION_PROBLEMS[status];
  return { tone: 'pass', icon: 'location', label: 'GPS', value: `±${Math.ceil(accuracyM ?? 0)} m` };
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  indicators: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 8,
    pointerEvents: 'none',
  },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginStart: 'auto',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.background,
  },
  recordingMark: { width: 12, height: 12, backgroundColor: colors.record },
  notices: { position: 'absolute', bottom: 0, left: 0, right: 0 },
}));

import type * as ExpoLocation from 'expo-location';
import type { Clock } from '../ports/clock';
import type { Location, LocationUpdate } from '../ports/location';
import type { Unsubscribe } from '../ports/unsubscribe';

type LocationLibrary = Pick<
  typeof ExpoLocation,
  | 'Accuracy'
  | 'getForegroundPermissionsAsync'
  | 'getLastKnownPositionAsync'
  | 'hasServicesEnabledAsync'
  | 'watchPositionAsync'
>;
type Listener = (update: LocationUpdate) => void;
type Availability = 'no_fix' | 'disabled' | 'denied';

// expo-location has no event for a change of the permission or of the system's location switch.
const AVAILABILITY_POLL_INTERVAL_MS = 2000;

export function createFusedLocation(library: LocationLibrary, clock: Clock): Location {
  return {
    watch(listener) {
      let isWatching = true;
      let availability: Availability | null = null;
      let stopFixes: Unsubscribe | null = null;

      async function updateAvailability(): Promise<void> {
        const nextAvailability = await getAvailability(library);
        if (!isWatching || nextAvailability === availability) return;
        availability = nextAvailability;
        stopFixes?.();
        stopFixes = availability === 'no_fix' ? watchFixes(library, clock, listener) : null;
        listener({ status: availability });
      }

      void updateAvailability();
      const timer = setInterval(() => void updateAvailability(), AVAILABILITY_POLL_INTERVAL_MS);
      return () => {
        isWatching = false;
        clearInterval(timer);
        stopFixes?.();
      };
    },
  };
}

async function getAvailability(library: LocationLibrary): Promise<Availability> {
  if (!(await library.getForegroundPermissionsAsync()).granted) return 'denied';
  return (await library.hasServicesEnabledAsync()) ? 'no_fix' : 'disabled';
}

/** A request that fails, for example without Google Play services, reports no fix. */
function watchFixes(library: LocationLibrary, clock: Clock, listener: Listener): Unsubscribe {
  let isWatching = true;
  let hasFix = false;

  function reportFix({ coords, mocked }: ExpoLocation.LocationObject, ageMs: number): void {
    if (!isWatching || coords.accuracy === null) return;
    hasFix = true;
    const { latitude, longitude, accuracy: accuracyM } = coords;
    const monotonicTimeMs = clock.getMonotonicTimeMs() - ageMs;
    listener({
      status: 'fix',
      fix: { latitude, longitude, accuracyM, isMocked: mocked === true, monotonicTimeMs },
    });
  }

  async function reportLastKnownFix(): Promise<void> {
    const position = await library.getLastKnownPositionAsync().catch(() => null);
    if (!position || hasFix) return;
    const ageMs = clock.getWallTimeMs() - position.timestamp;
    // A negative age means that the wall clock was set back, so the true age is unknown.
    if (ageMs >= 0) reportFix(position, ageMs);
  }

  void reportLastKnownFix();
  // The default distanceInterval reports nothing while the user stands still, so the fix would grow stale.
  const options = {
    accuracy: library.Accuracy.Highest,
    timeInterval: 1000,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  };
  // A live fix is dated on arrival, which does not depend on the wall clock.
  const subscription = library
    .watchPositionAsync(options, (position) => reportFix(position, 0))
    .catch(() => null);

  return () => {
    isWatching = false;
    void subscription.then((activeSubscription) => activeSubscription?.remove());
  };
}

import { createFusedLocation } from '../../src/adapters/fused-location';

const CLOCK = { getWallTimeMs: () => 1_000_000, getMonotonicTimeMs: () => 500_000 };
const COORDS = { latitude: 39.7, longitude: -105, accuracy: 8 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startWatch(overrides = {}) {
  const positionListeners = new Set();
  const library = {
    Accuracy: { Highest: 5 },
    getForegroundPermissionsAsync: async () => ({ granted: true }),
    hasServicesEnabledAsync: async () => true,
    getLastKnownPositionAsync: async () => null,
    async watchPositionAsync(_options, listener) {
      positionListeners.add(listener);
      return { remove: () => positionListeners.delete(listener) };
    },
    ...overrides,
  };
  const updates = [];
  const stopWatch = createFusedLocation(library, CLOCK).watch((update) => updates.push(update));
  await jest.advanceTimersByTimeAsync(0);
  const emitPosition = (position) => positionListeners.forEach((listener) => listener(position));
  return { library, updates, stopWatch, emitPosition, positionListeners };
}

test('dates a live fix on arrival, whatever the wall clock says', async () => {
  const { updates, emitPosition } = await startWatch();

  emitPosition({ coords: COORDS, timestamp: 7 });

  expect(updates.at(-1).fix).toEqual({
    latitude: 39.7,
    longitude: -105,
    accuracyM: 8,
    isMocked: false,
    monotonicTimeMs: 500_000,
  });
});

test('reports a mocked fix', async () => {
  const { updates, emitPosition } = await startWatch();

  emitPosition({ coords: COORDS, timestamp: 1_000_000, mocked: true });

  expect(updates.at(-1).fix.isMocked).toBe(true);
});

test('reports the last known fix with its age', async () => {
  const { updates } = await startWatch({
    getLastKnownPositionAsync: async () => ({ coords: COORDS, timestamp: 940_000 }),
  });

  expect(updates.at(-1).fix.monotonicTimeMs).toBe(440_000);
});

test('ignores a last known fix that is dated in the future', async () => {
  const { updates } = await startWatch({
    getLastKnownPositionAsync: async () => ({ coords: COORDS, timestamp: 2_000_000 }),
  });

  expect(updates).toEqual([{ status: 'no_fix' }]);
});

test('reports a denied permission', async () => {
  const { updates } = await startWatch({ getForegroundPermissionsAsync: async () => ({ granted: false }) });

  expect(updates).toEqual([{ status: 'denied' }]);
});

test('starts reporting fixes when location is switched on', async () => {
  const { library, updates, emitPosition } = await startWatch({ hasServicesEnabledAsync: async () => false });

  library.hasServicesEnabledAsync = async () => true;
  await jest.advanceTimersByTimeAsync(2000);
  emitPosition({ coords: COORDS, timestamp: 1_000_000 });

  expect(updates.map((update) => update.status)).toEqual(['disabled', 'no_fix', 'fix']);
});

test('releases the GPS when the watch is stopped', async () => {
  const { stopWatch, positionListeners } = await startWatch();

  stopWatch();
  await jest.advanceTimersByTimeAsync(2000);

  expect(positionListeners.size).toBe(0);
});

import { clearInterval, setInterval } from 'node:timers';
import { interceptCalls } from './port-calls';

const STEP_MS = 1000;
let interval;

afterEach(() => {
  clearInterval(interval);
  jest.useRealTimers();
});

/** No timer that the app sets from now on fires. The clock and the network stay real. */
export function pauseTimers() {
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
    ],
  });
}

/**
 * Runs the app's timers up to 1,000 times as fast, except while the real server is being waited for.
 * Call it before other interceptors, so that a call which they hold back does not count as a request.
 */
export function accelerateTimers(phone) {
  pauseTimers();
  let requestCount = 0;
  interceptCalls(phone, /^[A-Z]+ \/|files\.upload/, (_call, proceed) => {
    requestCount++;
    return proceed().finally(() => requestCount--);
  });
  interval = setInterval(() => {
    if (requestCount === 0) jest.advanceTimersByTime(STEP_MS);
  }, 1);
}

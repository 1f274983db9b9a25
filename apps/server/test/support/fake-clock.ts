import { utc } from '@date-fns/utc';
import { add } from 'date-fns/add';

/** A clock that tests can move. It keeps ticking from wherever it is set. */
export function createFakeClock() {
  let offsetMs = 0;
  const now = () => new Date(Date.now() + offsetMs);
  const set = (time) => {
    offsetMs = new Date(time).getTime() - Date.now();
  };
  return {
    now,
    set,
    advance: (duration) => set(add(now(), duration, { in: utc })),
    reset() {
      offsetMs = 0;
    },
  };
}

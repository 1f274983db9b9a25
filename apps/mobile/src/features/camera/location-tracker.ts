import { action, makeObservable, observableRef } from 'mobx';
import type { LocationFields } from '../../database/captures';
import type { LocationUpdate } from '../../ports/location';
import type { Ports } from '../../ports/ports';
import type { Unsubscribe } from '../../ports/unsubscribe';

const MAX_FIX_AGE_MS = 10 * 60 * 1000;

/** Holds the latest position, so that the shutter never waits for one. */
export class LocationTracker {
  latest: LocationUpdate = { status: 'no_fix' };
  readonly #ports: Ports;

  constructor(ports: Ports) {
    this.#ports = ports;
    makeObservable(this, { latest: observableRef });
  }

  watch(): Unsubscribe {
    return this.#ports.location.watch(
      action((update: LocationUpdate) => {
        // A fix stays usable, with its age, after the signal is lost.
        if (update.status !== 'no_fix' || this.latest.status !== 'fix') this.latest = update;
      }),
    );
  }

  readFields(): LocationFields {
    if (this.latest.status !== 'fix') return toUnavailableFields(this.latest.status);
    const { fix } = this.latest;
    const ageMs = Math.max(0, Math.round(this.#ports.clock.getMonotonicTimeMs() - fix.monotonicTimeMs));
    if (ageMs > MAX_FIX_AGE_MS) return toUnavailableFields('no_fix');
    return {
      lat: fix.latitude,
      lon: fix.longitude,
      accuracy_m: fix.accuracyM,
      location_status: fix.isMocked ? 'mocked' : 'ok',
      location_age_ms: ageMs,
    };
  }
}

function toUnavailableFields(status: 'no_fix' | 'disabled' | 'denied'): LocationFields {
  return { lat: null, lon: null, accuracy_m: -1, location_status: status, location_age_ms: null };
}

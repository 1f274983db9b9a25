import type { PublicApi } from '../../api/public-api';
import type { ClockFields } from '../../database/captures';
import { type ClockSync, readClockSync, saveClockSync } from '../../database/clock-sync';
import { AppError } from '../../errors/app-error';
import { reportError } from '../../errors/report-error';
import type { Ports } from '../../ports/ports';

const MAX_ROUND_TRIP_MS = 10_000;

/** The server's last known time, carried forward by the monotonic clock, which the user cannot set. */
export class ServerClock {
  readonly #ports: Ports;
  readonly #publicApi: PublicApi;
  #lastSync: ClockSync | null = null;
  #isSyncedSinceBoot = false;

  constructor(ports: Ports, publicApi: PublicApi) {
    this.#ports = ports;
    this.#publicApi = publicApi;
  }

  async load(): Promise<void> {
    const bootCount = this.#ports.clock.getBootCount();
    const sync = await readClockSync(this.#ports.database);
    this.#lastSync = sync;
    this.#isSyncedSinceBoot =
      bootCount !== null && sync?.bootCount === bootCount && this.#getElapsedMs(sync) >= 0;
  }

  /** Never rejects: after a failure the previous sync stays in use. */
  async sync(): Promise<void> {
    const { clock, database } = this.#ports;
    try {
      const requestTimeMs = clock.getMonotonicTimeMs();
      const serverTime = await this.#publicApi.getTime();
      const monotonicTimeMs = clock.getMonotonicTimeMs();
      if (monotonicTimeMs - requestTimeMs > MAX_ROUND_TRIP_MS) return;
      this.#lastSync = { serverTime, monotonicTimeMs, bootCount: clock.getBootCount() };
      this.#isSyncedSinceBoot = true;
      await saveClockSync(database, this.#lastSync);
    } catch (error) {
      reportError(this.#ports, 'sync_clock', error);
    }
  }

  /** Needs the network only if this installation has never synced. */
  async ensureSynced(): Promise<void> {
    if (!this.#lastSync) await this.sync();
    this.#requireSync();
  }

  readFields(): ClockFields {
    const { clock } = this.#ports;
    const sync = this.#requireSync();
    return {
      captured_at: new Date(clock.getWallTimeMs()).toISOString(),
      utc_offset_minutes: clock.getUtcOffsetMinutes(),
      clock_synced_at: sync.serverTime,
      clock_elapsed_ms: this.#isSyncedSinceBoot ? this.#getElapsedMs(sync) : null,
    };
  }

  /** Falls back to the phone's own clock between a reboot and the next sync. */
  estimateTimeMs(): number {
    if (!this.#lastSync || !this.#isSyncedSinceBoot) return this.#ports.clock.getWallTimeMs();
    return Date.parse(this.#lastSync.serverTime) + this.#getElapsedMs(this.#lastSync);
  }

  #getElapsedMs(sync: ClockSync): number {
    return this.#ports.clock.getMonotonicTimeMs() - sync.monotonicTimeMs;
  }

  #requireSync(): ClockSync {
    if (!this.#lastSync) {
      throw new AppError('network_error', `GET /time has never answered within ${MAX_ROUND_TRIP_MS} ms`);
    }
    return this.#lastSync;
  }
}

import { action, makeObservable, observable, runInAction, when } from 'mobx';
import { DiskFullError, type FilePath } from '../../ports/files';
import type { Ports } from '../../ports/ports';

const COUNTDOWN_INTERVAL_MS = 250;
/** 12 Mbit/s, above the camera's bit rate. A recorder that runs out of space leaves an unplayable file. */
const REQUIRED_BYTES_PER_MS = 1500;

/** One recording, from the press until its file is closed. */
export class VideoRecorder {
  remainingSeconds = 0;
  isStopRequested = false;
  readonly #ports: Ports;
  readonly #maxDurationMs: number;

  constructor(ports: Ports, maxDurationMs: number) {
    this.#ports = ports;
    this.#maxDurationMs = maxDurationMs;
    this.remainingSeconds = maxDurationMs / 1000;
    makeObservable(this, { remainingSeconds: observable, isStopRequested: observable, stop: action });
  }

  /** May be called before the camera has started to record. */
  stop(): void {
    this.isStopRequested = true;
  }

  async record(path: FilePath): Promise<void> {
    const { camera, clock, files } = this.#ports;
    const requiredByteCount = this.#maxDurationMs * REQUIRED_BYTES_PER_MS;
    if (files.getFreeByteCount() < requiredByteCount) {
      throw new DiskFullError(`a recording needs ${requiredByteCount} free bytes`);
    }

    const recording = await camera.startRecording({ path, maxDurationMs: this.#maxDurationMs });
    const endTimeMs = clock.getMonotonicTimeMs() + this.#maxDurationMs;
    const countdown = setInterval(() => {
      const remainingMs = Math.max(0, endTimeMs - clock.getMonotonicTimeMs());
      runInAction(() => (this.remainingSeconds = Math.ceil(remainingMs / 1000)));
    }, COUNTDOWN_INTERVAL_MS);
    const stopWatching = when(
      () => this.isStopRequested || this.remainingSeconds === 0,
      () => recording.stop(),
    );

    await recording.finished;
    clearInterval(countdown);
    stopWatching();
  }
}

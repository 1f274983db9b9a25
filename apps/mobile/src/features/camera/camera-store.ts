import type { CaptureKind, LocationStatus } from '@photo-proof/protocol/signing';
import { actionBound, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { StoredCapture } from '../../database/captures';
import { reportError } from '../../errors/report-error';
import type { Unsubscribe } from '../../ports/unsubscribe';
import type { CollectionChoice, CollectionOption, CollectionStore } from '../collections/collection-store';
import type { DeviceKeyStore } from '../device-keys/device-key-store';
import { finishPack } from '../sealing/finish-pack';
import type { UnsealedPack } from '../sealing/unsealed-pack';
import type { UnsealedPackStore } from '../sealing/unsealed-pack-store';
import type { AccountStore } from '../session/account-store';
import type { UserContext } from '../session/user-context';
import type { ImageCache } from '../vault/image-cache';
import { type CameraError, toCameraError } from './camera-error';
import { type CameraItem, listCameraItems } from './camera-item';
import { CaptureWriter } from './capture-writer';
import { getNextTitle } from './get-next-title';
import type { LocationTracker } from './location-tracker';
import { RetakeStore } from './retake-store';
import { VideoRecorder } from './video-recorder';

interface Stores {
  account: AccountStore;
  collections: CollectionStore;
  deviceKey: DeviceKeyStore;
  images: ImageCache;
  locationTracker: LocationTracker;
  unsealedPacks: UnsealedPackStore;
}

/** The capturing of one pack. A failure sets `error`; only `setCaption` rejects, so that its form keeps the text. */
export class CameraStore {
  readonly pack: UnsealedPack;
  /** Null unless the pack repeats earlier photos. */
  readonly retake: RetakeStore | null;
  error: CameraError | null = null;
  isFinishing = false;
  recorder: VideoRecorder | null = null;
  readonly #context: UserContext;
  readonly #stores: Stores;
  readonly #writer: CaptureWriter;
  #stopWatchingLocation: Unsubscribe | null = null;

  constructor(context: UserContext, stores: Stores, pack: UnsealedPack) {
    this.pack = pack;
    this.retake = pack.guides ? new RetakeStore(context, stores.images, pack) : null;
    this.#context = context;
    this.#stores = stores;
    this.#writer = new CaptureWriter(context.ports, stores, pack);
    makeObservable(this, {
      error: observable,
      isFinishing: observable,
      recorder: observableRef,
      items: computed,
      activate: actionBound,
      deactivate: actionBound,
      close: actionBound,
      dismissError: actionBound,
      capturePhoto: actionBound,
      startRecording: actionBound,
      stopRecording: actionBound,
      discard: actionBound,
      setCaption: actionBound,
      finish: actionBound,
      finishAndContinue: actionBound,
    });
  }

  get items(): CameraItem[] {
    return listCameraItems(this.#context.ports.files, this.pack);
  }

  get canCapturePhoto(): boolean {
    return this.#isEditable && !this.isRecording && !this.pack.isPhotoLimitReached;
  }

  get canRecordVideo(): boolean {
    return this.#isEditable && !this.isRecording && !this.pack.isVideoLimitReached;
  }

  get canFinish(): boolean {
    return this.#isEditable && this.pack.captures.length > 0;
  }

  get isRecording(): boolean {
    return this.recorder !== null;
  }

  get location(): { status: LocationStatus; accuracyM: number | null } {
    const { location_status, accuracy_m } = this.#stores.locationTracker.readFields();
    return { status: location_status, accuracyM: accuracy_m < 0 ? null : accuracy_m };
  }

  get collection(): CollectionOption | null {
    return this.#stores.collections.findForPack(this.pack.id);
  }

  activate(): void {
    this.#stopWatchingLocation?.();
    this.#stopWatchingLocation = this.#stores.locationTracker.watch();
    void this.#context.serverClock.sync();
  }

  /** A recording in progress is stopped and kept. */
  deactivate(): void {
    this.#stopWatchingLocation?.();
    this.#stopWatchingLocation = null;
    this.stopRecording();
  }

  /** Deletes the pack if it has no capture. */
  async close(): Promise<void> {
    this.deactivate();
    await Promise.allSettled([this.#writer.waitUntilIdle()]);
    if (!this.#isEditable || this.pack.captures.length > 0) return;
    await this.#catchError(this.#stores.unsealedPacks.delete(this.pack.id));
  }

  dismissError(): void {
    this.error = null;
  }

  async capturePhoto(): Promise<void> {
    if (!this.canCapturePhoto) return;
    const capture = this.#addCapture('photo', this.retake?.guide?.sha256 ?? null);
    await this.#catchError(this.#writer.writePhoto(capture));
  }

  /** Resolves when the recording has ended and is stored. */
  async startRecording(): Promise<void> {
    if (!this.canRecordVideo) return;
    const recorder = new VideoRecorder(this.#context.ports, this.pack.limits.maxVideoDurationMs);
    const releaseRecorder = (): void => {
      if (this.recorder === recorder) runInAction(() => (this.recorder = null));
    };
    this.recorder = recorder;
    const capture = this.#addCapture('video', null);
    await this.#catchError(
      this.#writer.writeVideo(capture, (path) => recorder.record(path).then(releaseRecorder)),
    );
    releaseRecorder();
  }

  stopRecording(): void {
    this.recorder?.stop();
  }

  async discard(index: number): Promise<void> {
    if (this.#isEditable) await this.#catchError(this.#writer.discard(index));
  }

  async setCaption(index: number, text: string): Promise<void> {
    if (this.#isEditable) await this.#writer.setCaption(index, text);
  }

  /** Finishes the captures that a kill or a failed signature left without a check mark. */
  async recoverCaptures(): Promise<void> {
    if (!this.#isEditable || this.isRecording || this.pack.captures.every((capture) => capture.signedFile))
      return;
    await this.#catchError(this.#writer.completeCaptures());
  }

  /** Signs the manifest and hands the pack to the sealing queue. False if the pack stays open. */
  async finish(): Promise<boolean> {
    if (!this.canFinish) return false;
    this.isFinishing = true;
    this.error = null;
    this.stopRecording();
    const isSubmitted = await this.#catchError(this.#submit());
    runInAction(() => (this.isFinishing = false));
    return isSubmitted ?? false;
  }

  /** Resolves to the id of the next pack, which takes over the guides that are left. */
  async finishAndContinue(choice: CollectionChoice): Promise<string | null> {
    const { collections, unsealedPacks } = this.#stores;
    const { id, profile, title, note, guides } = this.pack;
    if (!this.canFinish) return null;
    const [isFinished, collection] = await Promise.all([
      this.finish(),
      this.#catchError(collections.assign(id, choice)),
    ]);
    if (!isFinished) return null;
    const retake = guides ? { guides: this.pack.remainingGuides } : undefined;
    return this.#catchError(
      unsealedPacks.start({ profile, title: getNextTitle(title), note, collection, retake }),
    );
  }

  get #isEditable(): boolean {
    return this.pack.state === 'capturing' && !this.pack.status.isDeleted && !this.isFinishing;
  }

  /** Synchronous, so that the time and position are those of the press and the limit counts it at once. */
  #addCapture(kind: CaptureKind, referenceSha256: string | null): StoredCapture {
    const { ports, serverClock } = this.#context;
    const { deviceKey, locationTracker } = this.#stores;
    ports.haptics.play('shutter');
    return this.pack.addCapture({
      kind,
      shutter: {
        ...serverClock.readFields(),
        ...locationTracker.readFields(),
        reference_sha256: referenceSha256,
      },
      deviceKeyId: deviceKey.selectKey(this.pack.deviceKeyId)?.id ?? null,
    });
  }

  async #submit(): Promise<boolean> {
    const { account, deviceKey } = this.#stores;
    await this.#writer.waitUntilIdle();
    await this.#writer.completeCaptures();
    if (this.pack.captures.length === 0) return false;
    const signer = await deviceKey.getSigner(this.pack.deviceKeyId);
    await finishPack(this.#context, this.pack, signer, account.capturerName);
    return true;
  }

  async #catchError<Result>(operation: Promise<Result>): Promise<Result | null> {
    try {
      return await operation;
    } catch (error) {
      reportError(this.#context.ports, 'capture', error);
      this.#context.ports.haptics.play('error');
      runInAction(() => (this.error = toCameraError(error)));
      return null;
    }
  }
}

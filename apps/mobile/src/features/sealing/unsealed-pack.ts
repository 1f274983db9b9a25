import { PROFILE_LIMITS, type ProfileLimits } from '@photo-proof/api';
import { getMediaPath, MIME_BY_KIND, type Profile } from '@photo-proof/protocol/signing';
import { action, computed, makeObservable, observableRef } from 'mobx';
import type { StoredCapture } from '../../database/captures';
import type { Guide, SealingStatus, StoredPack, UnsealedPackState } from '../../database/unsealed-packs';
import type { FilePath } from '../../ports/files';
import { getUserDirectory } from '../session/user-directory';
import type { ImageCache } from '../vault/image-cache';

/** The observable state of a pack that is only on this phone. Its methods write nothing to storage. */
export class UnsealedPack {
  readonly id: string;
  readonly profile: Profile;
  readonly title: string | null;
  readonly note: string | null;
  readonly capturedStart: string;
  readonly directory: FilePath;
  readonly thumbnailDirectory: FilePath;
  status: SealingStatus;
  guides: Guide[] | null;
  /** In order of index. */
  captures: StoredCapture[];
  readonly #images: ImageCache;
  #nextIndex: number;

  constructor(userId: string, images: ImageCache, stored: StoredPack, captures: StoredCapture[]) {
    this.id = stored.id;
    this.profile = stored.profile;
    this.title = stored.title;
    this.note = stored.note;
    this.capturedStart = stored.capturedStart;
    this.directory = `${getUserDirectory('durable', userId)}/packs/${stored.id}`;
    this.thumbnailDirectory = `${this.directory}/thumbnails`;
    this.status = stored.status;
    this.guides = stored.guides;
    this.captures = captures;
    this.#images = images;
    this.#nextIndex = stored.nextIndex;
    makeObservable(this, {
      status: observableRef,
      guides: observableRef,
      captures: observableRef,
      state: computed,
      changeStatus: action,
      addCapture: action,
      changeCapture: action,
      removeCapture: action,
    });
  }

  get state(): UnsealedPackState {
    return this.status.state;
  }

  get errorCode(): string | null {
    return this.status.errorCode;
  }

  get errorCaptureIndex(): number | null {
    return this.status.errorCaptureIndex;
  }

  /** The key of the last capture, which should also sign the next capture and the manifest. */
  get deviceKeyId(): string | null {
    return this.captures.at(-1)?.deviceKeyId ?? null;
  }

  get photoCount(): number {
    return this.captures.filter((capture) => capture.kind === 'photo').length;
  }

  get videoCount(): number {
    return this.captures.length - this.photoCount;
  }

  get limits(): ProfileLimits {
    return PROFILE_LIMITS[this.profile];
  }

  get isPhotoLimitReached(): boolean {
    return this.photoCount >= this.limits.maxPhotoCount;
  }

  get isVideoLimitReached(): boolean {
    return this.videoCount >= this.limits.maxVideoCount;
  }

  get thumbnailUri(): string | null {
    const [firstCapture] = this.captures;
    return firstCapture ? this.getThumbnailUri(firstCapture.index) : null;
  }

  /** The guides that no capture repeats yet. Discarding a capture restores its guide. */
  get remainingGuides(): Guide[] {
    const references = new Set(this.captures.map((capture) => capture.shutter.reference_sha256));
    return (this.guides ?? []).filter((guide) => !references.has(guide.sha256));
  }

  getFilePath({ index, kind }: Pick<StoredCapture, 'index' | 'kind'>): FilePath {
    return `${this.directory}/${getMediaPath({ index, mime: MIME_BY_KIND[kind] })}`;
  }

  getThumbnailPath(index: number): FilePath {
    return `${this.thumbnailDirectory}/${index}.jpg`;
  }

  getThumbnailUri(index: number): string | null {
    return this.#images.getUri(this.getThumbnailPath(index));
  }

  findCapture(index: number): StoredCapture | undefined {
    return this.captures.find((capture) => capture.index === index);
  }

  changeStatus(changes: Partial<SealingStatus>): void {
    this.status = { ...this.status, ...changes };
  }

  addCapture(fields: Pick<StoredCapture, 'kind' | 'shutter' | 'deviceKeyId'>): StoredCapture {
    const capture = { ...fields, index: this.#nextIndex++, caption: null, signedFile: null };
    this.captures = [...this.captures, capture];
    return capture;
  }

  changeCapture(index: number, changes: Partial<Pick<StoredCapture, 'caption' | 'signedFile'>>): void {
    this.captures = this.captures.map((capture) =>
      capture.index === index ? { ...capture, ...changes } : capture,
    );
  }

  removeCapture(index: number): void {
    this.captures = this.captures.filter((capture) => capture.index !== index);
  }
}

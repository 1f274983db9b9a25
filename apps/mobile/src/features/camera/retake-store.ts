import { actionBound, computed, makeObservable } from 'mobx';
import { type Guide, saveGuides } from '../../database/unsealed-packs';
import { reportError } from '../../errors/report-error';
import type { UnsealedPack } from '../sealing/unsealed-pack';
import type { UserContext } from '../session/user-context';
import type { ImageCache } from '../vault/image-cache';
import { getGuideUri } from './guide-images';

/** Iterates over the guides of a pack that repeats earlier photos. */
export class RetakeStore {
  readonly #context: UserContext;
  readonly #images: ImageCache;
  readonly #pack: UnsealedPack;

  constructor(context: UserContext, images: ImageCache, pack: UnsealedPack) {
    this.#context = context;
    this.#images = images;
    this.#pack = pack;
    makeObservable(this, { guide: computed, skipGuide: actionBound });
  }

  /** The earlier photo that the next photo repeats. */
  get guide(): (Guide & { uri: string | null }) | null {
    const [guide] = this.#pack.remainingGuides;
    return guide ? { ...guide, uri: getGuideUri(this.#context.userId, this.#images, guide) } : null;
  }

  /** Never rejects: if the write fails, the guide returns after a restart. */
  async skipGuide(): Promise<void> {
    const { ports } = this.#context;
    const [skippedGuide] = this.#pack.remainingGuides;
    const guides = (this.#pack.guides ?? []).filter((guide) => guide !== skippedGuide);
    this.#pack.guides = guides;
    await saveGuides(ports.database, this.#pack.id, guides).catch((error: unknown) =>
      reportError(ports, 'skip_guide', error),
    );
  }
}

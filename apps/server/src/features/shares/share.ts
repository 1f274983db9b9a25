import type { Pack } from '@photo-proof/protocol';

export interface SharedPack {
  id: string;
  /** With its timestamp tokens. The record of each redacted capture is null. */
  pack: Pack;
  availableUntil: Date;
}

/** What one link, or one of the owner's signed URLs, shows. Every download is built from this alone. */
export interface Share {
  collection: { name: string; unavailablePackCount: number } | null;
  /** Null when the owner downloads a pack or collection that has no live link. */
  verifyUrl: string | null;
  /** Live packs, oldest first; never empty. Exactly one unless `collection` is set. */
  packs: SharedPack[];
}

import { timeSchema } from '@photo-proof/protocol/signing';
import * as z from 'zod';

const linkedPackSchema = z.object({
  /**
   * `/v/{slug}` for a pack's link, `/v/{slug}/packs/{id}` for a collection's. Below it are `pack.json`,
   * `media/{index}`, `previews/{index}`, `thumbnails/{index}`, `map.png`, `pack.zip`, `report.pdf` and
   * `court-bundle.zip`.
   */
  base_path: z.string(),
  nearest_town: z.string().nullable(),
  available_until: timeSchema,
});

/** `GET /v/{slug}/view.json`: what a link shows. None of it is sealed. */
export const linkViewSchema = z.object({
  collection: z.object({ name: z.string(), unavailable_pack_count: z.int() }).nullable(),
  /** Oldest first. */
  packs: z.array(linkedPackSchema),
});

export type LinkedPack = z.infer<typeof linkedPackSchema>;
export type LinkView = z.infer<typeof linkViewSchema>;

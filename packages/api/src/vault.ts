import {
  captureRecordSchema,
  layerResultSchema,
  profileSchema,
  timeSchema,
  verdictSchema,
} from '@photo-proof/protocol/signing';
import * as z from 'zod';
import { checkoutSchema } from './billing';
import { idSchema } from './ids';
import { MAX_SEARCH_LENGTH } from './limits';
import { linkSchema } from './links';

export const packListQuerySchema = z.object({
  /** `next_cursor` of the previous page. */
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
  /** Every word must occur in the title, note, a caption or the collection's name. */
  q: z.string().max(MAX_SEARCH_LENGTH).optional(),
  /** Inclusive. */
  sealed_from: z.iso.datetime({ offset: true }).optional(),
  /** Exclusive. */
  sealed_before: z.iso.datetime({ offset: true }).optional(),
  /** Only live packs whose `available_until` is within `EXPIRES_SOON_DAYS`. */
  expires_soon: z.stringbool().optional(),
  collection_id: idSchema.optional(),
});

export const packSummarySchema = z.object({
  id: idSchema,
  /** An expired pack has lost its title, note, captures and links. */
  state: z.enum(['sealed', 'expired']),
  profile: profileSchema,
  title: z.string().nullable(),
  note: z.string().nullable(),
  captions: z.array(z.string()),
  photo_count: z.int(),
  video_count: z.int(),
  sealed_at: timeSchema,
  expires_at: timeSchema,
  archival_until: timeSchema.nullable(),
  /** The later of `expires_at` and `archival_until`: the expiry date that users see. */
  available_until: timeSchema,
  collection: z.object({ id: idSchema, name: z.string() }).nullable(),
  /** A signed URL, valid for 15 minutes. Null if the pack has no photo. */
  thumbnail_url: z.string().nullable(),
});

export const packListSchema = z.object({
  packs: z.array(packSummarySchema),
  next_cursor: z.string().nullable(),
});

/** The URLs are signed and valid for 15 minutes. A video has no preview or thumbnail. */
const vaultCaptureSchema = z.object({
  record: captureRecordSchema,
  original_url: z.string(),
  preview_url: z.string().nullable(),
  thumbnail_url: z.string().nullable(),
});

export const packDetailSchema = packSummarySchema.extend({
  captures: z.array(vaultCaptureSchema),
  /** `layer_results`, `verdict` and `warnings` are the server's results at sealing time. */
  layer_results: z.array(layerResultSchema),
  verdict: verdictSchema.nullable(),
  warnings: z.array(z.object({ code: z.string(), detail: z.string(), lowers_verdict: z.boolean() })),
  /** The oldest live link that shows every capture; null once the owner has revoked them all. */
  verify_url: z.string().nullable(),
  links: z.array(linkSchema),
  nearest_town: z.string().nullable(),
  /** `map_url`, `zip_url`, `pdf_url` and `court_bundle_url` are signed for the owner and need no link. */
  map_url: z.string().nullable(),
  zip_url: z.string().nullable(),
  pdf_url: z.string().nullable(),
  court_bundle_url: z.string().nullable(),
  pending_payment: checkoutSchema.nullable(),
});

export type PackListQuery = z.infer<typeof packListQuerySchema>;
export type PackSummary = z.infer<typeof packSummarySchema>;
export type PackList = z.infer<typeof packListSchema>;
export type VaultCapture = z.infer<typeof vaultCaptureSchema>;
export type PackDetail = z.infer<typeof packDetailSchema>;

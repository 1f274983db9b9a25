import { createTextSchema, MAX_CAPTURE_COUNT, timeSchema } from '@photo-proof/protocol/signing';
import * as z from 'zod';
import { slugSchema } from './ids';
import { MAX_NAME_LENGTH } from './limits';

export const collectionLinkRequestSchema = z.object({
  /** Seen by the owner only. */
  label: createTextSchema(MAX_NAME_LENGTH).nullish(),
});

export const packLinkRequestSchema = collectionLinkRequestSchema.extend({
  /** Null shares every capture. */
  capture_indexes: z.array(z.int32().nonnegative()).min(1).max(MAX_CAPTURE_COUNT).nullable(),
});

export const linkSchema = z.object({
  slug: slugSchema,
  verify_url: z.string(),
  label: z.string().nullable(),
  capture_indexes: z.array(z.int()).nullable(),
  created_at: timeSchema,
});

export type CollectionLinkRequest = z.infer<typeof collectionLinkRequestSchema>;
export type PackLinkRequest = z.infer<typeof packLinkRequestSchema>;
export type Link = z.infer<typeof linkSchema>;

/** The first link that shows every capture and has no label. A labelled link may be revoked for one recipient. */
export function findGeneralUrl(links: Link[]): string | null {
  return links.find((link) => link.label === null && link.capture_indexes === null)?.verify_url ?? null;
}

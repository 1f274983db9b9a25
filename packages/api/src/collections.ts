import { createTextSchema, timeSchema } from '@photo-proof/protocol/signing';
import * as z from 'zod';
import { idSchema } from './ids';
import { MAX_NAME_LENGTH } from './limits';
import { linkSchema } from './links';
import { packSummarySchema } from './vault';

export const collectionRequestSchema = z.object({ name: createTextSchema(MAX_NAME_LENGTH).trim().min(1) });

export const collectionSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  pack_count: z.int(),
  created_at: timeSchema,
  /** The live links: whoever holds one sees every pack that is added. */
  links: z.array(linkSchema),
});

export const collectionListSchema = z.object({ collections: z.array(collectionSummarySchema) });

export const collectionDetailSchema = collectionSummarySchema.extend({
  /** Oldest first. */
  packs: z.array(packSummarySchema),
  /** Signed for the owner, valid for 15 minutes. Null while the collection has no live pack. */
  zip_url: z.string().nullable(),
  pdf_url: z.string().nullable(),
  court_bundle_url: z.string().nullable(),
});

export type CollectionSummary = z.infer<typeof collectionSummarySchema>;
export type CollectionDetail = z.infer<typeof collectionDetailSchema>;

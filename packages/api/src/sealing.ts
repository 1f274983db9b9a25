import { layerResultSchema, timeSchema } from '@photo-proof/protocol/signing';
import * as z from 'zod';

/** The files that the server still lacks. Empty for a pack already sealed with the same manifest. */
export const uploadsResponseSchema = z.object({
  uploads: z.array(z.object({ index: z.int(), url: z.string() })),
});

export const sealRequestSchema = z.object({ integrity_token: z.string().min(1).max(32_768).nullable() });

export const sealResponseSchema = z.object({
  server_sig: z.string(),
  sealed_at: timeSchema,
  layer_results: z.array(layerResultSchema),
  verify_url: z.string(),
  expires_at: timeSchema,
});

export type UploadsResponse = z.infer<typeof uploadsResponseSchema>;
export type SealResponse = z.infer<typeof sealResponseSchema>;

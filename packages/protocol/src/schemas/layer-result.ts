import * as z from 'zod';

export const layerNameSchema = z.enum(['hash', 'server', 'device_attest', 'device_sign', 'biometric']);
const layerStatusSchema = z.enum(['pass', 'fail', 'absent']);
export const layerResultSchema = z.object({
  layer: layerNameSchema,
  status: layerStatusSchema,
  detail: z.string(),
});

/** Ordered from best to worst. */
export const verdictSchema = z.enum(['verified', 'caution', 'incomplete', 'failed']);

export type LayerName = z.infer<typeof layerNameSchema>;
export type LayerStatus = z.infer<typeof layerStatusSchema>;
export type LayerResult = z.infer<typeof layerResultSchema>;
export type Verdict = z.infer<typeof verdictSchema>;

import { idSchema } from '@photo-proof/api';
import * as z from 'zod';

export const packParamsSchema = z.object({ packId: idSchema });
export const captureIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

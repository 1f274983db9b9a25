import { idSchema } from '@photo-proof/api';
import * as z from 'zod';

export const collectionParamsSchema = z.object({ collectionId: idSchema });

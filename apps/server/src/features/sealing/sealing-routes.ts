import { sealRequestSchema, sealResponseSchema, uploadsResponseSchema } from '@photo-proof/api';
import { submissionSchema } from '@photo-proof/protocol';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { packParamsSchema } from '../packs/pack-params';
import { sealSubmittedPack } from './seal-submitted-pack';
import { submitPack } from './submit-pack';

const submitPackSchema = {
  tags: ['Sealing'],
  summary: 'Submit or resume a signed pack, and get an upload URL for each missing file',
  params: packParamsSchema,
  body: submissionSchema,
  response: { 200: uploadsResponseSchema },
};

const sealPackSchema = {
  tags: ['Sealing'],
  summary: 'Seal a pack whose files are uploaded; idempotent',
  params: packParamsSchema,
  body: sealRequestSchema,
  response: { 200: sealResponseSchema },
};

export function registerSealingRoutes(app: App, dependencies: Dependencies): void {
  app.put('/packs/:packId', { schema: submitPackSchema }, ({ userId, params, body }) =>
    submitPack(dependencies, userId, params.packId, body),
  );
  app.post('/packs/:packId/seal', { schema: sealPackSchema }, ({ userId, params, body }) =>
    sealSubmittedPack(dependencies, userId, params.packId, body.integrity_token),
  );
}

import { timeResponseSchema } from '@photo-proof/api';
import { trustDocumentSchema } from '@photo-proof/protocol';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { loadTrustDocument } from '../trust/trust-document';
import { createHealthCheck } from './create-health-check';

const tags = ['Server'];

export function registerStatusRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/health',
    {
      schema: {
        tags,
        summary: 'Check the database and the storage',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    createHealthCheck(dependencies),
  );
  app.get(
    '/time',
    { schema: { tags, summary: "Read the server's clock", response: { 200: timeResponseSchema } } },
    () => ({
      now: dependencies.clock.now().toISOString(),
    }),
  );
  app.get(
    '/keys',
    { schema: { tags, summary: 'Read the trust document', response: { 200: trustDocumentSchema } } },
    () => loadTrustDocument(dependencies),
  );
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

import { MAX_FILE_BYTES } from '@photo-proof/api';
import { sha256Schema } from '@photo-proof/protocol';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { App } from '../../http/app';
import { assertValidSignedUrl, signedQuerySchema } from '../../http/signed-urls';
import { captureIndexSchema, packParamsSchema } from '../packs/pack-params';
import { receiveUpload } from './receive-upload';

const schema = {
  tags: ['Sealing'],
  summary: "Upload one file's bytes to its signed URL, with its mime as Content-Type",
  params: packParamsSchema.extend({ index: captureIndexSchema, sha256: sha256Schema }),
  querystring: signedQuerySchema,
  response: { 204: z.undefined() },
};

export function registerUploadRoute(app: App, dependencies: Dependencies): void {
  // The handler streams the raw request, so no parser may read it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.addHook('onRequest', async (request) => {
    if (Number(request.headers['content-length']) > MAX_FILE_BYTES.video) {
      const message = `content-length: exceeds the limit of ${MAX_FILE_BYTES.video} bytes`;
      throw new ApiError('payload_too_large', message, { connection: 'close' });
    }
    assertValidSignedUrl(dependencies, request);
  });

  app.put('/uploads/:packId/:index/:sha256', { schema }, async (request, reply) => {
    const { packId, index, sha256 } = request.params;
    await receiveUpload(dependencies, { pack_id: packId, index, sha256 }, request.raw);
    return reply.status(204).send();
  });
}

import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { App } from '../../http/app';
import type { Download } from '../bundles/download';
import { streamCourtBundle } from '../bundles/stream-court-bundle';
import { streamPackZip } from '../bundles/stream-pack-zip';
import { renderShareMap } from '../maps/render-share-map';
import { captureIndexSchema } from '../packs/pack-params';
import { loadPreview } from '../previews/load-preview';
import { consumeRateLimit, getClientSubject } from '../rate-limits/consume-rate-limit';
import { renderReport } from '../reports/render-report';
import { getGrantedCapture } from './get-granted-capture';
import { resolveGrant, type GrantParams } from './grant';
import { limitOpenDownloads } from './limit-open-downloads';
import { loadShare } from './load-share';
import type { Share } from './share';

/** A URL prefix whose params resolve to a grant. Links and the owner's signed URLs have the same routes below it. */
export interface SharePrefix {
  path: string;
  params: z.ZodObject;
  /** The query parameters that every route below the prefix takes. */
  querystring: z.ZodObject;
}

const DOCUMENT_RATE_LIMIT = { name: 'document', maxCount: 60, windowSeconds: 60 };
const MAP_RATE_LIMIT = { name: 'map', maxCount: 300, windowSeconds: 60 };

const paperSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['letter', 'a4']))
  .default('letter');

const DOCUMENTS = [
  {
    name: 'pack.zip',
    mime: 'application/zip',
    summary: 'Download pack.json and the originals',
    create: streamPackZip,
  },
  { name: 'report.pdf', mime: 'application/pdf', summary: 'Download the PDF report', create: renderReport },
  {
    name: 'court-bundle.zip',
    mime: 'application/zip',
    summary: 'Download the court bundle',
    create: streamCourtBundle,
  },
];

export function describeFileRoute(summary: string, ...mimes: string[]): FastifySchema {
  const content = Object.fromEntries(mimes.map((mime) => [mime, { schema: z.file() }]));
  return { tags: ['Downloads'], summary, response: { 200: { description: 'The file', content } } };
}

function sendDownload(
  reply: FastifyReply,
  mime: string,
  { fileName, body, byteCount }: Download,
): FastifyReply {
  return reply
    .type(mime)
    .header('content-length', byteCount)
    .header('content-disposition', createContentDisposition(fileName))
    .send(body);
}

async function loadLimitedShare(
  dependencies: Dependencies,
  request: FastifyRequest,
  rateLimit: typeof MAP_RATE_LIMIT,
): Promise<Share> {
  const grant = await resolveGrant(dependencies, request.params as GrantParams);
  await consumeRateLimit(dependencies, rateLimit, getClientSubject(request));
  return loadShare(dependencies, grant);
}

export function registerDocumentRoutes(app: App, dependencies: Dependencies, prefix: SharePrefix): void {
  const querystring = z.object({ ...prefix.querystring.shape, paper: paperSchema });
  for (const { name, mime, summary, create } of DOCUMENTS) {
    const schema = { ...describeFileRoute(summary, mime), params: prefix.params, querystring };
    // Fastify would answer HEAD by reading the whole zip and discarding it.
    app.get(`${prefix.path}/${name}`, { schema, exposeHeadRoute: false }, async (request, reply) => {
      limitOpenDownloads(reply);
      const share = await loadLimitedShare(dependencies, request, DOCUMENT_RATE_LIMIT);
      return sendDownload(reply, mime, await create(dependencies, share, request.query.paper));
    });
  }
}

export function registerImageRoutes(
  app: App,
  dependencies: Dependencies,
  { path, params, querystring }: SharePrefix,
): void {
  const mapSchema = { ...describeFileRoute('Render the map', 'image/png'), params, querystring };
  app.get(`${path}/map.png`, { schema: mapSchema }, async (request, reply) => {
    const map = await renderShareMap(
      dependencies,
      await loadLimitedShare(dependencies, request, MAP_RATE_LIMIT),
    );
    if (!map) throw new ApiError('not_found', 'no capture has a position');
    return reply.type('image/png').send(map);
  });

  for (const size of ['preview', 'thumbnail'] as const) {
    const schema = {
      ...describeFileRoute(`Read a photo's ${size}`, 'image/jpeg'),
      params: z.object({ ...params.shape, index: captureIndexSchema }),
      querystring,
    };
    app.get(`${path}/${size}s/:index`, { schema }, async (request, reply) => {
      const grant = await resolveGrant(dependencies, request.params as GrantParams);
      const capture = await getGrantedCapture(dependencies, grant, request.params.index);
      const image = capture.mime === 'image/jpeg' ? await loadPreview(dependencies, capture, size) : null;
      if (!image) throw new ApiError('not_found', `the capture with index ${capture.index} has no ${size}`);
      return reply.type('image/jpeg').send(image);
    });
  }
}

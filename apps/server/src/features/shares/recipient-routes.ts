import { linkViewSchema } from '@photo-proof/api';
import { packSchema, type Pack } from '@photo-proof/protocol';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { App } from '../../http/app';
import { sendErrorPage } from '../../http/send-error';
import { signPath } from '../../http/signed-urls';
import { captureIndexSchema, packParamsSchema } from '../packs/pack-params';
import { getGrantedCapture } from './get-granted-capture';
import { resolveGrant, type GrantParams } from './grant';
import { getLinkView, renderLinkPage } from './link-view';
import { loadSharedPacks } from './load-share';
import { registerDocumentRoutes, registerImageRoutes, type SharePrefix } from './share-routes';

const tags = ['Recipients'];
// Any text is accepted, so that a mistyped slug gets the same 404 as an unknown one.
const linkParamsSchema = z.object({ slug: z.string() });

const LINK_PREFIXES: SharePrefix[] = [
  { path: '/v/:slug', params: linkParamsSchema, querystring: z.object() },
  {
    path: '/v/:slug/packs/:packId',
    params: linkParamsSchema.extend(packParamsSchema.shape),
    querystring: z.object(),
  },
];

async function loadPack(dependencies: Dependencies, params: GrantParams): Promise<Pack> {
  const grant = await resolveGrant(dependencies, params);
  const [{ pack }] = await loadSharedPacks(dependencies, grant, 1);
  if (!grant.packId)
    throw new ApiError('not_found', 'slug: the link shows a collection; view.json lists its packs');
  return pack;
}

function registerPageRoutes(app: App, dependencies: Dependencies): void {
  const pageSchema = {
    tags,
    summary: 'The verify page, or pack.json when Accept asks for JSON',
    params: linkParamsSchema,
  };
  app.get('/v/:slug', { schema: pageSchema }, async ({ headers, params }, reply) => {
    reply.header('vary', 'accept');
    if (headers.accept?.includes('application/json')) return loadPack(dependencies, params);
    try {
      const html = await renderLinkPage(dependencies, await resolveGrant(dependencies, params));
      return reply.type('text/html; charset=utf-8').send(html);
    } catch (error) {
      if (error instanceof ApiError) return sendErrorPage(reply, error);
      throw error;
    }
  });

  const viewSchema = {
    tags,
    summary: 'List the packs that a link shows',
    params: linkParamsSchema,
    response: { 200: linkViewSchema },
  };
  app.get('/v/:slug/view.json', { schema: viewSchema }, async ({ params }) =>
    getLinkView(dependencies, await resolveGrant(dependencies, params)),
  );
}

function registerPackRoutes(app: App, dependencies: Dependencies, { path, params }: SharePrefix): void {
  const packJsonSchema = { tags, summary: 'Download pack.json', params, response: { 200: packSchema } };
  app.get(`${path}/pack.json`, { schema: packJsonSchema }, (request) =>
    loadPack(dependencies, request.params),
  );

  const mediaSchema = {
    tags,
    summary: "Redirect to an original's signed download URL",
    params: z.object({ ...params.shape, index: captureIndexSchema }),
    querystring: z.object({ download: z.string().optional() }),
    response: { 302: z.undefined() },
  };
  app.get(`${path}/media/:index`, { schema: mediaSchema }, async (request, reply) => {
    const grant = await resolveGrant(dependencies, request.params as GrantParams);
    const { packId, index } = await getGrantedCapture(dependencies, grant, request.params.index);
    // A relative target keeps the page on its own origin under any host name.
    const target = signPath(dependencies, `/downloads/links/${grant.slug}/packs/${packId}/media/${index}`);
    return reply.redirect(request.query.download === undefined ? target : `${target}&download=1`);
  });
}

export function registerRecipientRoutes(app: App, dependencies: Dependencies): void {
  registerPageRoutes(app, dependencies);
  for (const prefix of LINK_PREFIXES) {
    registerPackRoutes(app, dependencies, prefix);
    registerImageRoutes(app, dependencies, prefix);
    registerDocumentRoutes(app, dependencies, prefix);
  }
}

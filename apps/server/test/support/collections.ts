import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './send-request';

/** A collection of `packs` with one link. */
export async function createSharedCollection(user, packs, name = '12 Elm St, Unit 4B') {
  const id = randomUUID();
  getSuccessBody(await user.request('PUT', `/collections/${id}`, { name }));
  for (const pack of packs) getSuccessBody(await user.request('PUT', `/collections/${id}/packs/${pack.id}`));
  const link = getSuccessBody(await user.request('POST', `/collections/${id}/links`, {}));
  return { id, slug: link.slug, verifyUrl: link.verify_url };
}

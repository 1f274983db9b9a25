import { randomUUID } from 'node:crypto';
import { getSuccessBody } from '../../../server/test/support/send-request';

/** Returns the verify URL of a new collection of `packs`. */
export async function shareCollection(user, packs, name = '12 Elm St') {
  const path = `/collections/${randomUUID()}`;
  getSuccessBody(await user.request('PUT', path, { name }));
  for (const pack of packs) getSuccessBody(await user.request('PUT', `${path}/packs/${pack.id}`));
  return getSuccessBody(await user.request('POST', `${path}/links`, {})).verify_url;
}

import { setTimeout } from 'node:timers/promises';
import {
  buildPack,
  createPhoto,
  registerDevice,
  sealPack,
  submitPack,
  uploadFile,
} from '../../apps/server/test/support/packs';
import { createUser } from '../../apps/server/test/support/users';

const MAX_ATTEMPT_COUNT = 50;
const ATTEMPT_TIMEOUT_MS = 45_000;
const RETRY_DELAY_MS = 50;
const MAX_PADDING_BYTES = 200_000;
const RETRYABLE_CODES = ['internal_error', 'integrity_token_expired', 'pack_changed', 'uploads_incomplete'];

/** The body of a successful response, or of an error with one of `acceptedCodes`. */
function acceptResponse({ status, body }, ...acceptedCodes) {
  if (status < 300 || acceptedCodes.includes(body.error.code)) return body;
  throw new Error(`${body.error.code}: ${body.error.message}`);
}

async function rejectAfterTimeout() {
  await setTimeout(ATTEMPT_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`a request got no response within ${ATTEMPT_TIMEOUT_MS} ms`);
}

/** Repeats `operation` after a network error or a retryable refusal, as the app does. */
async function retryOperation(history, operation) {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await Promise.race([operation(), rejectAfterTimeout()]);
    } catch (error) {
      const isNetworkError = error instanceof TypeError && error.cause !== undefined;
      const isRetryable = isNetworkError || RETRYABLE_CODES.some((code) => error.message.includes(code));
      if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      history.retryCount += 1;
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}

function drawCaptures(random) {
  return Array.from({ length: 1 + random.drawInteger(3) }, () => ({
    content: Buffer.concat([createPhoto(), Buffer.alloc(random.drawInteger(MAX_PADDING_BYTES))]),
  }));
}

/** A phone on a new Pro account. It records in `history` what the server has acknowledged. */
export async function createPhone(cluster, history) {
  const user = await retryOperation(history, () => createUser(cluster, { tier: 'pro' }));
  user.device = await retryOperation(history, () => registerDevice(user));
  const account = { user, packs: [], isDeleted: false };
  history.accounts.push(account);

  async function createPack(options) {
    const pack = await buildPack(user, options);
    account.packs.push(pack);
    return pack;
  }

  async function uploadMissingFiles(pack) {
    const { uploads } = acceptResponse(await submitPack(user, pack));
    const responses = await Promise.all(uploads.map((upload) => uploadFile(user, pack, upload)));
    for (const response of responses) acceptResponse(response);
  }

  async function sealNewPack(options) {
    const pack = await createPack(options);
    pack.seal = await retryOperation(history, async () => {
      await uploadMissingFiles(pack);
      return acceptResponse(await sealPack(user, pack));
    });
    pack.files = [];
    return pack;
  }

  async function deletePack(pack) {
    await retryOperation(history, async () =>
      acceptResponse(await user.request('DELETE', `/packs/${pack.id}`), 'pack_not_found'),
    );
    pack.isDeleted = true;
  }

  async function replaceAndSealPack(captures, random) {
    const draft = await buildPack(user, { captures: [captures[0], ...drawCaptures(random)] });
    await retryOperation(history, () => uploadMissingFiles(draft));
    await sealNewPack({ captures, manifest: { pack_id: draft.id } });
  }

  async function deletePackDuringUpload(captures) {
    const pack = await createPack({ captures });
    const { uploads } = await retryOperation(history, async () =>
      acceptResponse(await submitPack(user, pack)),
    );
    const sendFile = (upload) =>
      retryOperation(history, async () =>
        acceptResponse(await uploadFile(user, pack, upload), 'capture_not_found'),
      );
    await Promise.all([...uploads.map(sendFile), deletePack(pack)]);
    await sendFile(uploads[0]);
  }

  async function deleteAccount() {
    await retryOperation(history, async () =>
      acceptResponse(await user.request('DELETE', '/me'), 'unauthorized'),
    );
    account.isDeleted = true;
  }

  async function runPackScenario(random) {
    const captures = drawCaptures(random);
    const percentile = random.drawInteger(100);
    if (percentile < 70) await sealNewPack({ captures });
    else if (percentile < 80) await replaceAndSealPack(captures, random);
    else if (percentile < 90) await deletePack(await sealNewPack({ captures }));
    else if (percentile < 99) await deletePackDuringUpload(captures);
    else await sealNewPack({ captures }).then(deleteAccount);
  }

  return { account, runPackScenario };
}

import fc from 'fast-check';
import { autorun } from 'mobx';
import { createHash } from 'node:crypto';
import { listOriginalPaths, openCamera } from './support/packs';
import { describeCall, failCall } from './support/port-calls';
import { createSignedInPhone, killApp, restartApp } from './support/simulated-phone';
import { pauseTimers } from './support/timers';
import { waitUntil } from './support/wait-until';

const SEED = 20270108;
const WRITE_OR_REQUEST =
  /^(database\.|files\.(write|syncAndHash|upload|delete)|keyStore\.sign|(PUT|POST|GET) \/packs\/)/;

/**
 * Kills the app at its `stepNumber`th storage write, signature or request, after that step has taken effect
 * and before the app learns of it. Step 0 kills it before the first.
 */
function killAtStep(phone, stepNumber) {
  const kill = { hasHappened: false };
  let stepCount = 0;
  function killIfDue() {
    if (kill.hasHappened || stepCount !== stepNumber) return;
    killApp(phone);
    kill.hasHappened = true;
  }
  phone.intercept = async (call, proceed) => {
    // Keeps the server from rendering a map and previews for each pack.
    if (call.name === 'files.download') return failCall();
    if (!WRITE_OR_REQUEST.test(describeCall(call))) return proceed();
    killIfDue();
    const result = await proceed();
    stepCount++;
    killIfDue();
    return result;
  };
  return kill;
}

async function captureAndSeal(app, packId) {
  const camera = app.getCamera(packId);
  await Promise.all([camera.capturePhoto(), camera.startRecording(), camera.stopRecording()]);
  await resumeSealing(app, packId);
}

/** What the user does after a restart: tap Done if the pack is still open. */
async function resumeSealing(app, packId) {
  if (app.unsealedPacks.find(packId)?.state === 'capturing') {
    await app.getCamera(packId).finish();
    await app.getCamera(packId).close();
  }
  await app.sealingQueue.resume();
}

async function runUntilKilled(kill, run) {
  let isFinished = false;
  void run.then(() => (isFinished = true));
  await waitUntil(() => kill.hasHappened || isFinished);
}

/** Follows the check marks on screen, hashing each file independently of the app. */
function watchCheckedHashes(app, phone, packId) {
  const hashesByIndex = new Map();
  autorun(() => {
    for (const { index, status } of app.getCamera(packId).items) {
      if (status !== 'saved' || hashesByIndex.has(index)) continue;
      const path = listOriginalPaths(phone).find((candidate) =>
        candidate.includes(`${packId}/media/${index}.`),
      );
      hashesByIndex.set(
        index,
        createHash('sha256')
          .update(phone.files.get(path) ?? '')
          .digest('hex'),
      );
    }
  });
  return hashesByIndex;
}

test('every capture with a check mark is sealed exactly once, wherever the app is killed', async () => {
  const signedIn = await createSignedInPhone({ tier: 'pro' });
  const { phone, user } = signedIn;
  const recoveryStepNumbers = fc.sample(fc.noBias(fc.nat(30)), { seed: SEED, numRuns: 100 });
  let { app } = signedIn;
  let sealedPackCount = 0;
  let stepNumber = 0;
  pauseTimers();

  for (let wasKilled = true; wasKilled; stepNumber++) {
    const { packId } = await openCamera(app);
    const checkedHashes = watchCheckedHashes(app, phone, packId);
    const firstKill = killAtStep(phone, stepNumber);
    await runUntilKilled(firstKill, captureAndSeal(app, packId));
    wasKilled = firstKill.hasHappened;

    const secondKill = killAtStep(phone, recoveryStepNumbers[stepNumber]);
    await runUntilKilled(
      secondKill,
      restartApp(phone).then((restarted) => resumeSealing(restarted, packId)),
    );

    killAtStep(phone, Infinity);
    app = await restartApp(phone);
    await resumeSealing(app, packId);
    await app.account.refresh();

    const { captures = [], verdict = null } = (await user.request('GET', `/packs/${packId}`)).body;
    const sealedHashes = captures.map(({ record }) => record.sha256);
    if (captures.length > 0) sealedPackCount++;
    expect({
      stepNumber,
      lostHashes: [...checkedHashes.values()].filter((hash) => !sealedHashes.includes(hash)),
      duplicateCount: sealedHashes.length - new Set(sealedHashes).size,
      verdict,
      packsUsed: app.account.details.packs_used,
      unsealedPackCount: app.unsealedPacks.packs.length,
      localOriginals: listOriginalPaths(phone),
    }).toEqual({
      stepNumber,
      lostHashes: [],
      duplicateCount: 0,
      verdict: captures.length > 0 ? 'verified' : null,
      packsUsed: sealedPackCount,
      unsealedPackCount: 0,
      localOriginals: [],
    });
  }

  expect(stepNumber).toBeGreaterThan(20);
}, 180_000);

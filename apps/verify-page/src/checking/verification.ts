import { parseTrustDocument, type TrustDocument } from '@photo-proof/protocol';
import type { VerifiedPack } from '@photo-proof/protocol/presentation';
import { computed, signal, type ReadonlySignal } from '@preact/signals';
import { startWorkers, stopIdleWorkers } from '../hashing/hash-in-worker';
import { fetchBytes } from '../sources/fetch-bytes';
import type { Collection, PackSource, ReportSource } from '../sources/report-source';
import { assertCryptoSupport } from './browser-capabilities';
import { createFileStore } from './file-store';
import { createPackCheck, readFiles, type PackCheck } from './pack-check';
import { describeError, PageError } from './page-error';
import { verifyPacks } from './verify-packs';

export type VerificationState =
  | { phase: 'checking' }
  | { phase: 'awaiting_consent' }
  | { phase: 'done'; verifiedPacks: VerifiedPack[] }
  | { phase: 'error'; message: string };

export interface Verification {
  state: ReadonlySignal<VerificationState>;
  collection: ReadonlySignal<Collection | null>;
  packs: ReadonlySignal<PackCheck[]>;
  giveConsent: () => void;
  retry: () => void;
}

interface VerificationOptions {
  loadSource: () => Promise<ReportSource>;
  /** If true, no original is read before `giveConsent`. */
  needsConsent: boolean;
}

export function startVerification({ loadSource, needsConsent }: VerificationOptions): Verification {
  const collection = signal<Collection | null>(null);
  const packs = signal<PackCheck[]>([]);
  const hasConsent = signal(false);
  const finalState = signal<VerificationState | null>(null);
  const state = computed<VerificationState>(() => {
    if (finalState.value) return finalState.value;
    return hasConsent.value || packs.value.length === 0
      ? { phase: 'checking' }
      : { phase: 'awaiting_consent' };
  });
  const pendingStatus = computed(() => (state.value.phase === 'checking' ? 'checking' : 'not_checked'));
  const fileStore = createFileStore(queueRun);
  let latestRun = Promise.resolve();

  function createChecks(sources: PackSource[]): PackCheck[] {
    return sources.map((source) => createPackCheck(source, fileStore, pendingStatus));
  }

  async function loadPacks(): Promise<void> {
    // An unsupported browser still shows the previews, so this error is thrown only after `packs` is set.
    const cryptoSupport = assertCryptoSupport();
    const [source] = await Promise.all([loadSource(), Promise.allSettled([cryptoSupport])]);
    collection.value = source.collection;
    packs.value = createChecks(source.initialPacks);
    if (packs.value.length === 0) throw new PageError('empty_collection', 'the source has no packs');
    await cryptoSupport;
    for (const check of packs.value) void readFiles(check);
    const remainingChecks = createChecks(await source.loadRemainingPacks());
    if (remainingChecks.length > 0) packs.value = [...packs.value, ...remainingChecks];
    fileStore.raiseConcurrency();
  }

  async function runChecks(): Promise<VerificationState> {
    try {
      startWorkers();
      await loadPacks();
      return { phase: 'done', verifiedPacks: await verifyPacks(packs.value, await fetchTrustDocument()) };
    } catch (error) {
      console.warn(error);
      return { phase: 'error', message: describeError(error) };
    } finally {
      stopIdleWorkers();
    }
  }

  function withdrawVerdicts(): void {
    finalState.value = null;
    for (const check of packs.value) check.report.value = null;
  }

  /** Runs never overlap, and only the latest one gives the new verdict. */
  function queueRun(): void {
    withdrawVerdicts();
    const run = latestRun.then(async () => {
      withdrawVerdicts();
      const result = await runChecks();
      if (run === latestRun) finalState.value = result;
    });
    latestRun = run;
  }

  function giveConsent(): void {
    hasConsent.value = true;
    fileStore.startReading();
  }

  if (!needsConsent) giveConsent();
  queueRun();
  return { state, collection, packs, giveConsent, retry: queueRun };
}

async function fetchTrustDocument(): Promise<TrustDocument> {
  return parseTrustDocument(await fetchBytes('/keys'));
}

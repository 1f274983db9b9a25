import { verifyPack, type TrustDocument, type VerificationReport } from '@photo-proof/protocol';
import type { VerifiedPack } from '@photo-proof/protocol/presentation';
import { collectDigests, readFiles, type PackCheck } from './pack-check';

// Showing a result decodes its photo, which would slow down a run that is about to end anyway.
const INTERIM_RESULTS_DELAY_MS = 5000;

interface PackRun {
  check: PackCheck;
  pendingReport: Promise<VerificationReport>;
}

/** Verifies the packs and sets their reports: all at once in a short run, as they arrive in a long one. */
export async function verifyPacks(
  checks: PackCheck[],
  trustDocument: TrustDocument,
): Promise<VerifiedPack[]> {
  const runs = checks.map((check) => ({
    check,
    pendingReport: verifyPack({
      pack: check.pack,
      trustDocument,
      files: readFiles(check).then(() => collectDigests(check)),
    }),
  }));
  const timeout = setTimeout(() => {
    for (const run of runs) publishInterimReports(run, trustDocument).catch(console.warn);
  }, INTERIM_RESULTS_DELAY_MS);
  await Promise.allSettled(runs.map((run) => run.pendingReport));
  clearTimeout(timeout);
  return Promise.all(runs.map(publishReport));
}

async function publishInterimReports(run: PackRun, trustDocument: TrustDocument): Promise<void> {
  run.check.signatureReport.value = await verifyPack({
    pack: run.check.pack,
    trustDocument,
    files: new Map(),
  });
  await publishReport(run);
}

async function publishReport({ check, pendingReport }: PackRun): Promise<VerifiedPack> {
  const report = await pendingReport;
  check.signatureReport.value ??= report;
  check.report.value = report;
  return { pack: check.pack, report, nearestTown: check.link?.nearest_town };
}

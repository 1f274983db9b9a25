// The seed fixes each pack's scenario and each fault's parameters. The operating system decides how they interleave.
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { startCluster } from '../../apps/server/test/support/cluster';
import { listQueuedJobs } from '../../apps/server/test/support/database-activity';
import { FAULTS } from './faults';
import { findViolations } from './find-violations';
import { runWorkload } from './run-workload';
import { waitUntil } from './wait-until';

const DEFAULT_OPTIONS = { seed: 1, packs: 1200, faults: 250, phones: 16 };
const PROCESS_COUNT = 3;

function parseOptions() {
  const options = Object.fromEntries(Object.keys(DEFAULT_OPTIONS).map((name) => [name, { type: 'string' }]));
  const values = { ...DEFAULT_OPTIONS };
  for (const [name, text] of Object.entries(parseArgs({ options }).values)) {
    if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${name} is ${text}, expected a positive integer`);
    values[name] = Number(text);
  }
  return { seed: values.seed, packCount: values.packs, faultCount: values.faults, phoneCount: values.phones };
}

/** Every process that the test did not kill must survive the faults and then shut down cleanly. */
async function stopProcesses(cluster) {
  await Promise.all(cluster.processes.map(({ stop }) => stop('SIGTERM')));
  return cluster.exitedProcesses
    .filter(({ child }) => child.exitCode !== 0 && !(child.killed && child.signalCode === 'SIGKILL'))
    .map(({ child, outputLines }) =>
      [`a process exited with ${child.signalCode ?? child.exitCode}:`, ...outputLines.slice(-50)].join('\n'),
    );
}

/** A process that starts after the heartbeat timeout takes over the jobs of the killed ones. */
async function finishJobs(cluster) {
  cluster.clock.advance({ minutes: 2 });
  await cluster.addProcess();
  await waitUntil(
    async () => (await listQueuedJobs(cluster.database, 'create_previews')).length === 0,
    'an empty job queue',
  );
}

async function runFaultTest(cluster, options) {
  console.log(`Seed ${options.seed}, ${options.phoneCount} phones, ${PROCESS_COUNT} server processes`);
  await Promise.all(Array.from({ length: PROCESS_COUNT }, () => cluster.addProcess()));
  const history = await runWorkload(cluster, options);
  const exitViolations = await stopProcesses(cluster);
  await finishJobs(cluster);
  const { violations, keptPackCount, deletedPackCount } = await findViolations(cluster, history);

  const countFaults = (name) => history.faultNames.filter((faultName) => faultName === name).length;
  console.table({
    ...Object.fromEntries(Object.keys(FAULTS).map((name) => [name, countFaults(name)])),
    retries: history.retryCount,
    'kept packs': keptPackCount,
    'deleted packs': deletedPackCount,
    'deleted accounts': history.accounts.filter((account) => account.isDeleted).length,
  });
  return [...exitViolations, ...violations];
}

const options = parseOptions();
const cluster = await startCluster();
const interruptions = ['SIGINT', 'SIGTERM'].map((signal) =>
  once(process, signal).then(() => [`received ${signal}`]),
);
const violations = await Promise.race([runFaultTest(cluster, options), ...interruptions]).finally(
  cluster.close,
);

console.log([...violations, `Violations: ${violations.length}`].join('\n'));
process.exit(violations.length === 0 ? 0 : 1);

import { fork } from 'node:child_process';

/** Starts the real server in its own process: Jest's React Native environment cannot load it. */
export default async function startServerProcess() {
  const serverProcess = fork(new URL('./main.mts', import.meta.url), { execArgv: ['--import', 'tsx'] });
  const { serverUrl, controlUrl } = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`the test server exited with code ${exitCode}`)),
    );
  });
  process.env.TEST_SERVER_URL = serverUrl;
  process.env.TEST_CONTROL_URL = controlUrl;
  globalThis.serverProcess = serverProcess;
}

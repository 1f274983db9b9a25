import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs a server entry point in a process of its own, and resolves once it has logged its port. */
export async function startNodeServer(nodeArguments, spawnOptions) {
  const child = spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    ...spawnOptions,
  });
  const exit = once(child, 'close').then(([code, signal]) => signal ?? code);
  const outputLines = [];

  const { port } = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        outputLines.push(line);
        if (line.includes('"server started"')) resolve(JSON.parse(line));
      });
    }
    exit.then((status) => reject(new Error(`the server exited with ${status}:\n${outputLines.join('\n')}`)));
  });

  return {
    child,
    outputLines,
    url: `http://127.0.0.1:${port}`,
    /** Resolves with the exit code, or with the name of the signal that ended the process. */
    exit,
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exit;
    },
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import getPort, { portNumbers } from 'get-port';
import { StartupError } from '../src/startup-error';

export type MetroTarget = 'browser' | 'phone';

export interface Metro {
  port: number;
  waitUntilListening(): Promise<void>;
  close(): Promise<void>;
}

const PROJECTS: Record<MetroTarget, { directory: string; flags: string[] }> = {
  browser: { directory: 'apps/mobile-dev', flags: ['--web', '--localhost'] },
  phone: { directory: 'apps/mobile', flags: ['--dev-client'] },
};

export async function startMetro(target: MetroTarget, apiUrl: string): Promise<Metro> {
  const { directory, flags } = PROJECTS[target];
  const port = await getPort({ port: portNumbers(8081, 8181) });
  const expoCli = createRequire(path.resolve(directory, 'package.json')).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [expoCli, 'start', ...flags, '--port', String(port)], {
    cwd: directory,
    // Without a terminal on stdin Metro leaves Ctrl-C alone, so that it reaches this process too.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // A browser needs neither the desktop debugger that Expo would download nor its mDNS announcements.
      EXPO_UNSTABLE_HEADLESS: target === 'browser' ? '1' : '0',
      BROWSER: 'none',
      ANDROID_DISTRIBUTION: 'direct',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
  const exit = once(child, 'exit');
  process.on('exit', () => child.kill());

  return {
    port,
    async waitUntilListening() {
      while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) {
        if (child.exitCode !== null) throw new StartupError('Metro has exited; its output is above.');
        await setTimeout(200);
      }
    },
    async close() {
      child.kill();
      await exit;
    },
  };
}

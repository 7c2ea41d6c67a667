import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const ROOT_DIRECTORY = resolve(__dirname, '..');
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

export interface DevServer {
  readonly url: string;
  readonly stop: () => Promise<void>;
}

/** Runs the server of `npm run dev` on a free port, offline and without file watching. */
export async function startDevServer(): Promise<DevServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const expoPath = resolve(ROOT_DIRECTORY, 'node_modules/.bin/expo');
  const child = spawn(process.execPath, [expoPath, 'start', 'dev', '--port', String(port)], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      // Jest sets "test", which changes how Expo compiles the bundle.
      NODE_ENV: 'development',
      JEST_WORKER_ID: undefined,
      CI: '1',
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));
  const pendingExit = once(child, 'exit');
  const stop = async (): Promise<void> => {
    child.kill();
    await pendingExit;
  };

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      await stop();
      throw new Error(`expo start did not respond: url=${url}, stderr=${errorOutput}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return { url, stop };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

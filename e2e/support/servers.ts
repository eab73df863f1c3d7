import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import sirv from 'sirv';

import { PREVIEW_DIRECTORY } from './previewBuild';

const POLL_INTERVAL_MS = 200;

/** A Tuesday during opening hours, when the demo data has dogs in care and arrivals due. */
export const DEMO_TIME = '2027-03-09T11:20:00+09:00';

export interface Servers {
  previewUrl: string;
  apiUrl: string;
  stop: () => Promise<void>;
}

interface ServerOptions {
  hasDemoData: boolean;
  /** An ISO 8601 instant, passed to the dev server's `--frozen-time`. */
  frozenTime?: string;
}

async function listenOnFreePort(server: ReturnType<typeof createServer>): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Serves the exported preview and starts a dev server with a throw-away database. */
export async function startServers({ hasDemoData, frozenTime }: ServerOptions): Promise<Servers> {
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  const previewUrl = `http://localhost:${await listenOnFreePort(previewServer)}`;
  const apiPort = await findFreePort();
  const apiUrl = `http://localhost:${apiPort}`;

  const flags = hasDemoData ? ['--temporary'] : ['--temporary', '--no-demo-data'];
  if (frozenTime) flags.push('--frozen-time', frozenTime);
  const apiProcess = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev', ...flags], {
    env: { ...process.env, PORT: String(apiPort), PREVIEW_ORIGIN: previewUrl },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let serverLog = '';
  apiProcess.stderr.on('data', (chunk: Buffer) => {
    serverLog += chunk;
    if (chunk.includes('Traceback')) process.stderr.write(chunk);
  });
  const apiExit = once(apiProcess, 'close');

  async function stop(): Promise<void> {
    previewServer.close().closeAllConnections();
    apiProcess.kill('SIGTERM');
    await apiExit;
  }

  while (!(await isResponding(`${apiUrl}/health`))) {
    if (apiProcess.exitCode !== null) {
      await stop();
      throw new Error(`The dev server exited with code ${apiProcess.exitCode}:\n${serverLog}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { previewUrl, apiUrl, stop };
}

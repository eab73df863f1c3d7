/** Starts the dev server with the browser preview or, with `--device`, with Metro for a phone. */
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';
import getPort, { portNumbers } from 'get-port';

const SERVER_COMMAND = 'npm run --silent dev:server';

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new Error('No network interface has an external IPv4 address');
  return address;
}

async function createPreviewCommands(serverPort: string) {
  const apiUrl = `http://localhost:${serverPort}`;
  const previewPort = await getPort({ port: portNumbers(8081, 8099) });
  const previewUrl = `http://localhost:${previewPort}`;
  console.log(`App preview: ${previewUrl}\nAPI server:  ${apiUrl}\n`);
  return [
    { name: 'server', command: SERVER_COMMAND, env: { PREVIEW_ORIGIN: previewUrl } },
    {
      name: 'app',
      command: `expo start dev --web --localhost --port ${previewPort}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', BROWSER: 'none' },
    },
  ];
}

function createDeviceCommands(serverPort: string) {
  const lanAddress = getLanAddress();
  const apiUrl = `http://${lanAddress}:${serverPort}`;
  console.log(`API server: ${apiUrl}\n`);
  return [
    { name: 'server', command: `${SERVER_COMMAND} -- --host ${lanAddress}` },
    { name: 'app', command: 'expo start --dev-client', env: { API_URL: apiUrl }, raw: true },
  ];
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { device: { type: 'boolean' } } });
  const serverPort = process.env.PORT ?? '8000';
  const commands = values.device
    ? createDeviceCommands(serverPort)
    : await createPreviewCommands(serverPort);
  await concurrently(commands, { killOthersOn: ['success', 'failure'] }).result.catch(() => {
    process.exitCode = 1;
  });
}

void main();

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { startServer } from '../server/src/start';
import { APP_DIR, EXPO_CLI, EXPO_ENV, prepareAssets } from './expo';

const address =
  process.env.LAN_ADDRESS ??
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;

if (!address) {
  console.error('This computer is on no network that a phone could share. Join one, or set LAN_ADDRESS.');
  process.exit(1);
}

await prepareAssets();
const server = await startServer({ ...process.env, APP_MODE: 'local', LISTEN_ON_LAN: 'true' });
const apiUrl = `http://${address}:${new URL(server.url).port}`;
console.log(`The API is at ${apiUrl}. That is plain HTTP, so its data is thrown away when it stops.`);

const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--clear'], {
  cwd: APP_DIR,
  env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: address },
  stdio: 'inherit',
});
// Staying alive until Expo has gone lets the server delete its data.
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
await once(expo, 'exit');
await server.close();

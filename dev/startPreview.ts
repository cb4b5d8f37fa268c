import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

const PREFERRED_PORT = Number(process.env.PORT ?? 8090);
const POLL_INTERVAL_MS = 500;
const ENV_FILE = path.join(__dirname, '../.env');

const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Rejects when `port` is in use. Port 0 resolves to any free port. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, 'localhost');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Passes this script's own arguments on to Expo, such as `--no-dev --minify` for a production bundle. */
function startExpo(port: number): void {
  const expoArguments = [
    'start',
    __dirname,
    '--web',
    '--localhost',
    '--port',
    String(port),
    ...process.argv.slice(2),
  ];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

/** Uses node:http because `fetch` times out after 300 s, which a first build can exceed. */
function sendRequest(url: URL): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => get(url, resolve).on('error', reject));
}

async function waitForPage(pageUrl: URL): Promise<string> {
  for (;;) {
    const response = await sendRequest(pageUrl).catch(() => null);
    if (response?.statusCode === 200) return text(response);
    response?.resume();
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Requests the page's script, so that the first visit does not wait for the build. Resolves to its success. */
async function buildBundle(pageUrl: URL): Promise<boolean> {
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForPage(pageUrl))?.[1];
  if (!bundlePath) return false;
  const response = await sendRequest(new URL(bundlePath, pageUrl));
  return response.resume().statusCode === 200;
}

async function startPreview(): Promise<void> {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  const port = await probePort(PREFERRED_PORT).catch(() => probePort(0));
  const pageUrl = new URL(`http://localhost:${port}`);
  console.log(`Building the preview for ${pageUrl.origin}. The first build takes about a minute.`);
  startExpo(port);
  const status = (await buildBundle(pageUrl)) ? 'is ready' : 'has a build error. Fix it, then open the page';
  console.log(`\nPinyon preview ${status} at ${pageUrl.origin}\n`);
}

void startPreview();

// `npm run dev`: starts the API, and once it listens, Expo. Stopping either stops both.
import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';

const API_PORT = process.env.PORT ?? '4000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

const children: ChildProcess[] = [];

function stopAll(exitCode: number): void {
  process.exitCode ??= exitCode;
  for (const child of children) child.kill();
}

function trackChild<Child extends ChildProcess>(child: Child): Child {
  children.push(child);
  return child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
}

function printInstructions(): void {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const host = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  console.log(`
On a phone on this network: open exp://${host ?? 'localhost'}:${EXPO_PORT} in Expo Go for SDK 57
In the browser preview:     open http://localhost:${EXPO_PORT}
Demo logins and codes:      dev/README.md
`);
}

function startExpo(): void {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  // Offline, because Expo's online start-up checks fail without a network and nothing needs them.
  const options = ['start', 'dev', '--offline', '--port', EXPO_PORT];
  trackChild(
    spawn(process.execPath, [expoCli, ...options], {
      stdio: 'inherit',
      env: {
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_PORT: API_PORT,
      },
    }),
  );
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopAll(0));

const api = trackChild(
  spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  }),
);
createInterface(api.stdout).on('line', (line) => {
  console.log(line);
  if (!line.startsWith('API listening')) return;
  printInstructions();
  startExpo();
});

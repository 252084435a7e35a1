// `npm run dev`: starts the dev server and Metro. The app keeps running if the server cannot start.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

const server = spawn(process.execPath, [resolve('../server/dev/start.mjs')], {
  stdio: ['ignore', 'inherit', 'inherit'],
});

const expoArguments = ['start', import.meta.dirname, '--dev-client', ...process.argv.slice(2)];
const expo = spawn(process.execPath, [resolve('expo/bin/cli'), ...expoArguments], {
  stdio: 'inherit',
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_BONJOUR: '0',
    // Headless mode skips the DevTools download, but also hides the QR code from a terminal.
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    ...process.env,
  },
});

// Expo reads Ctrl+C as a key press, so no signal reaches the server.
expo.on('exit', (exitCode) => {
  server.kill();
  process.exitCode = exitCode ?? 0;
});
process.on('SIGTERM', () => expo.kill());

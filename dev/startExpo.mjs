// Starts Metro for the dev entry, with the environment that lets Expo run without a network.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const expoArguments = ['start', import.meta.dirname, '--dev-client', ...process.argv.slice(2)];

const { status } = spawnSync(process.execPath, [expoCli, ...expoArguments], {
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env },
});

process.exitCode = status ?? 0;

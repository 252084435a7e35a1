import { execFileSync } from 'node:child_process';

/** Runs Expo's CLI without a network. Its output is shown only if it fails. */
export function runExpo(expoArguments, cwd = process.cwd()) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd,
    stdio: 'pipe',
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
}

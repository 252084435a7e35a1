// Launches the dev server. Imports no package before checking that the packages are installed.
import { existsSync } from 'node:fs';

if (existsSync(new URL('../node_modules/tsx/package.json', import.meta.url))) {
  const { register } = await import('tsx/esm/api');
  register();
  await import('./main.ts');
} else {
  console.log(
    'Server not started: its packages are missing. Run `npm ci --prefix server` and start again.',
  );
}

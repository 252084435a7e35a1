import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432',
);
databaseUrl.pathname = '/loafwright_e2e';

/** Starts the server's dev entry on a free loopback port. It prints each code that its SMTP server receives. */
export async function startDevServer() {
  const child = spawn(process.execPath, ['server/dev/start.mjs'], {
    env: { ...process.env, DATABASE_URL: databaseUrl.href, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));

  await expect.poll(() => output, { timeout: 60_000 }).toMatch(/Server (listening|not started)/);
  const port = /localhost:(\d+)/.exec(output)?.[1];
  if (!port) throw new Error(output);

  return {
    url: `http://127.0.0.1:${port}`,
    /** Waits for a code that this function has not returned before. */
    async takeSignInCode(email) {
      const prefix = `Sign-in code for ${email}: `;
      await expect.poll(() => output).toContain(prefix);
      const code = output.split(prefix)[1].slice(0, 6);
      output = output.replace(prefix, '');
      return code;
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}

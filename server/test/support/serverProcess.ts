// Runs an entry point in a child process that ends with the test.
import { spawn } from 'node:child_process';
import { resolve } from 'node:path';

import { onTestFinished, vi } from 'vitest';

export interface ServerProcess {
  exitCode: Promise<number | null>;
  getOutput(): string;
  /** Returns the first capture group of `pattern`. */
  waitForOutput(pattern: RegExp): Promise<string>;
  sendSignal(signal: NodeJS.Signals): void;
}

export function spawnServer(nodeArguments: string[], env: NodeJS.ProcessEnv): ServerProcess {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: resolve(import.meta.dirname, '../..'),
    env,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  const exitCode = new Promise<number | null>((resolveExit) => child.on('close', resolveExit));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  return {
    exitCode,
    getOutput: () => output,
    waitForOutput: (pattern) => vi.waitUntil(() => pattern.exec(output)?.[1], { timeout: 25_000 }),
    sendSignal: (signal) => child.kill(signal),
  };
}

import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, it } from 'node:test';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'output/export';

function readExportJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

// Hermes has no compiler for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

before(() =>
  runExpo(['export', ...bytecodeFlags, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]),
);

for (const platform of ['ios', 'android']) {
  it(`exports for ${platform} with nothing from dev/ or test/`, (context) => {
    const { bundle, assets } = readExportJson('metadata.json').fileMetadata[platform];
    const { sources } = readExportJson(`${bundle}.map`);
    const projectSources = sources.filter((source) => !source.includes('node_modules'));

    assert.ok(projectSources.some((source) => source.endsWith('src/AppRoot.tsx')));
    assert.deepEqual(
      projectSources.filter((source) => /^\/?(dev|test|e2e|server)\/|\.test\./.test(source)),
      [],
    );

    const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
    const byteCount = [...filePaths].reduce(
      (total, file) => total + statSync(path.join(OUTPUT_DIRECTORY, file)).size,
      0,
    );
    context.diagnostic(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);
  });
}

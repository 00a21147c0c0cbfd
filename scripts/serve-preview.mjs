// Exports the browser preview and serves it on loopback for Playwright: `serve-preview.mjs PORT`.

import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment.mjs';
import { runCommand } from './processes.mjs';

const port = Number(process.argv[2]);
const outputDirectory = path.join(ROOT_DIRECTORY, `artifacts/e2e-${port}/preview`);

runCommand('node', ['scripts/copy-pdfjs-assets.mjs'], { cwd: ROOT_DIRECTORY });
runCommand(
  'npx',
  ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
  {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  },
);
createServer(sirv(outputDirectory, { single: true, etag: true })).listen(port, '127.0.0.1');

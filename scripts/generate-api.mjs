// Generates the OpenAPI document and the API client's types. With --check, only compares them.

import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './environment.mjs';
import { exitWithError, runCommand } from './processes.mjs';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const openApiJson = runCommand(PYTHON_PATH, ['-m', 'dev.export_openapi'], {
  cwd: SERVER_DIRECTORY,
  stdio: ['ignore', 'pipe', 'inherit'],
});
const contentByPath = {
  'server/openapi.json': openApiJson,
  'mobile/src/api/schema.d.ts': COMMENT_HEADER + astToString(await generateTypes(openApiJson)),
};

for (const [relativePath, content] of Object.entries(contentByPath)) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!options.check) {
    writeFileSync(filePath, content);
  } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
    exitWithError(`${relativePath} is out of date. Run: npm run generate:api`);
  }
  console.log(`${relativePath} is current.`);
}

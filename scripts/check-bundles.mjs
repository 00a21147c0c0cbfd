// Exports the Android and iOS release bundles, and checks in their source maps that they contain
// nothing from dev/.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment.mjs';
import { exitWithError, runCommand } from './processes.mjs';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts/bundles');

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Neither bytecode (which Linux on Arm cannot build) nor minification changes the listed sources.
  const outputArguments = [
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  runCommand('expo', ['export', ...platformArguments, ...outputArguments], {
    cwd: path.join(ROOT_DIRECTORY, 'mobile'),
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: 'https://api.pastwise.example',
    },
  });
}

/** Returns the bundle's source paths, which start at the workspace root: `/mobile/index.js`. */
function readSourcePaths(platform) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

function checkBundle(platform) {
  const sourcePaths = readSourcePaths(platform);
  const appPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith('/mobile/src/'));
  const devPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith('/dev/'));
  if (appPaths.length === 0) {
    exitWithError(`The ${platform} source maps must list files in /mobile/src/, got none.`);
  }
  if (devPaths.length > 0) {
    exitWithError(
      `The ${platform} release bundle contains files from dev/: ${devPaths.join(', ')}`,
    );
  }
  console.log(`The ${platform} bundle has ${appPaths.length} mobile/src files and no dev file.`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);

// Paths and environment variables that the scripts share.

import path from 'node:path';

export const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Relative to SERVER_DIRECTORY, so that shell commands need no quoting. */
export const PYTHON_PATH = '.venv/bin/python';

/** Stops the Expo CLI from contacting the internet, downloading its debugger or opening a browser. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

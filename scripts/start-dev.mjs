// Prepares the development database, then runs the API, the worker and the app.
// The app is the browser preview or, with --phone, the bundle of a dev client on the local network.

import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './environment.mjs';
import { exitWithError, runCommand } from './processes.mjs';

const API_PORT = Number(process.env.API_PORT || 8000);
const APP_PORT = Number(process.env.APP_PORT || 8081);
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt -e server';

function checkServerPackages() {
  const { status } = spawnSync(PYTHON_PATH, ['-I', '-c', 'import pastwise, reportlab, uvicorn'], {
    cwd: SERVER_DIRECTORY,
  });
  if (status !== 0) {
    exitWithError(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  }
}

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.LAN_ADDRESS || lanInterface?.address;
  if (!address) {
    exitWithError("No LAN address found. Join the phone's network or set LAN_ADDRESS.");
  }
  return address;
}

function getBrowserTarget() {
  return {
    bindAddress: '127.0.0.1',
    apiHost: '127.0.0.1',
    directory: 'dev',
    command: `node ../scripts/copy-pdfjs-assets.mjs && expo start --web --localhost --port ${APP_PORT}`,
    instruction: `Open http://localhost:${APP_PORT} in a browser.`,
  };
}

function getPhoneTarget() {
  const lanAddress = getLanAddress();
  return {
    bindAddress: '0.0.0.0',
    apiHost: lanAddress,
    directory: 'dev/phone',
    command: `expo start --dev-client --port ${APP_PORT}`,
    instruction: `Enter http://${lanAddress}:${APP_PORT} in the dev client on the phone.`,
  };
}

function startProcesses({ bindAddress, apiHost, directory, command }) {
  const serverOptions = { cwd: SERVER_DIRECTORY, env: { PYTHONUNBUFFERED: '1' } };
  return concurrently(
    [
      {
        name: 'api',
        command: `${PYTHON_PATH} -m uvicorn dev.main:app --host ${bindAddress} --port ${API_PORT}`,
        ...serverOptions,
      },
      { name: 'worker', command: `${PYTHON_PATH} -m dev.worker`, ...serverOptions },
      {
        name: 'app',
        command,
        cwd: path.join(ROOT_DIRECTORY, directory),
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://${apiHost}:${API_PORT}` },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'magenta', 'green'] },
  ).result;
}

const { values: options } = parseArgs({ options: { phone: { type: 'boolean' } } });
const target = options.phone ? getPhoneTarget() : getBrowserTarget();

checkServerPackages();
runCommand(PYTHON_PATH, ['-m', 'dev.prepare'], { cwd: SERVER_DIRECTORY });
console.log(target.instruction);
await startProcesses(target).catch(() => process.exit(1));

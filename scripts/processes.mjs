import { spawnSync } from 'node:child_process';

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/**
 * Runs a command to completion. If it fails, exits with its status and no stack trace, so that the
 * command's own message is the last line. Returns stdout if `options.stdio` pipes it.
 */
export function runCommand(command, commandArguments, options) {
  const result = spawnSync(command, commandArguments, {
    stdio: 'inherit',
    encoding: 'utf8',
    maxBuffer: Infinity,
    ...options,
  });
  if (result.error) {
    exitWithError(`Cannot run ${command}: ${result.error.message}`);
  }
  if (result.status !== 0) {
    process.exit(result.status ?? 1);
  }
  return result.stdout;
}

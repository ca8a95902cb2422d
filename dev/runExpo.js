import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Runs the Expo CLI offline with `args` and returns its standard output. Throws if it fails. */
export function runExpo(args, environment = {}) {
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
  const { status, stdout, stderr } = spawnSync(process.execPath, [cliPath, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with status=${status}\n${stdout}\n${stderr}`);
  }
  return stdout;
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { serveApp } from './serveApp';

const JOURNEY_DIRECTORY = path.resolve(__dirname, '..');
const NODE_ARGS = ['--import', 'tsx', '--test', '--test-concurrency=1', '--test-reporter=spec'];

function findJourneyFiles(filters) {
  return readdirSync(JOURNEY_DIRECTORY)
    .filter((name) => name.endsWith('.journey.js'))
    .map((name) => path.join('e2e', name))
    .filter((file) => filters.length === 0 || filters.some((filter) => file.includes(filter)));
}

/** Runs the journey files whose path contains one of `filters`, or all of them without filters. */
async function runJourneys(filters) {
  const files = findJourneyFiles(filters);
  if (files.length === 0) throw new Error(`No e2e/*.journey.js matches filters=[${filters}]`);

  const server = await serveApp();
  const testProcess = spawn(process.execPath, [...NODE_ARGS, ...files], {
    env: { ...process.env, SETLIGHT_URL: server.url },
    stdio: 'inherit',
  });
  const [exitCode] = await once(testProcess, 'exit');
  await server.close();
  process.exitCode = exitCode ?? 1;
}

runJourneys(process.argv.slice(2));

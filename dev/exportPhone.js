/** npm run export:phone: exports the iOS and Android bundles to dist/ and checks their sources. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|\/react-native-web\//;

function checkBundle(platform) {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  if (!sources.includes('/App.js')) {
    throw new Error(`The source map of platform=${platform} does not list /App.js`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} contains ${forbiddenSources.join(', ')}`);
  }

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, no development code`);
}

runExpo(['export', '--source-maps', ...PLATFORMS.flatMap((name) => ['--platform', name])]);
PLATFORMS.forEach(checkBundle);

import { readdirSync } from 'node:fs';
import path from 'node:path';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

/**
 * Returns the scenes whose `<area>/<name>` contains one of `filters`, or all without filters.
 *
 * Each scenes/<area>.js exports `scenes`, an array of `{ name, runSteps, ...options }`, with the
 * options of openAppPage. `runSteps({ page, t, language })` brings the app to the state to capture.
 */
export function loadScenes(filters) {
  const matchesFilters = ({ area, name }) =>
    filters.length === 0 || filters.some((filter) => `${area}/${name}`.includes(filter));

  return readdirSync(SCENE_DIRECTORY)
    .flatMap((fileName) => {
      const { scenes } = require(path.join(SCENE_DIRECTORY, fileName));
      return scenes.map((scene) => ({ ...scene, area: path.basename(fileName, '.js') }));
    })
    .filter(matchesFilters);
}

import { historyRoutes } from './history';
import { importRoutes } from './import';
import { libraryRoutes } from './library';
import { routineRoutes } from './routine';
import { rulesRoutes } from './rules';
import { sessionRoutes } from './session';
import { settingsRoutes } from './settings';
import { todayRoutes } from './today';

export const SHARED_ROUTES = {
  ...todayRoutes,
  ...sessionRoutes,
  ...routineRoutes,
  ...libraryRoutes,
  ...historyRoutes,
  ...settingsRoutes,
  ...importRoutes,
  ...rulesRoutes,
};

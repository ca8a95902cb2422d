import checkIn from './checkIn.json';
import common from './common.json';
import history from './history.json';
import importHistory from './import.json';
import library from './library.json';
import notification from './notification.json';
import onboarding from './onboarding.json';
import reason from './reason.json';
import routine from './routine.json';
import rules from './rules.json';
import session from './session.json';
import settings from './settings.json';
import storage from './storage.json';
import summary from './summary.json';
import today from './today.json';

export default {
  checkIn,
  common,
  history,
  import: importHistory,
  library,
  notification,
  onboarding,
  reason,
  routine,
  rules,
  session,
  settings,
  storage,
  summary,
  today,
};

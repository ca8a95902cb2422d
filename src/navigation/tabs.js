import { HistoryScreen } from '../screens/history/HistoryScreen';
import { RoutineScreen } from '../screens/routine/RoutineScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';

/** Tab route name to its root route, its label and its filled icon. */
export const TABS = {
  TodayTab: {
    rootName: 'Today',
    rootScreen: TodayScreen,
    labelKey: 'common.tab.today',
    icon: 'today',
  },
  RoutineTab: {
    rootName: 'Routine',
    rootScreen: RoutineScreen,
    labelKey: 'common.tab.routine',
    icon: 'barbell',
  },
  HistoryTab: {
    rootName: 'History',
    rootScreen: HistoryScreen,
    labelKey: 'common.tab.history',
    icon: 'stats-chart',
  },
  SettingsTab: {
    rootName: 'Settings',
    rootScreen: SettingsScreen,
    labelKey: 'common.tab.settings',
    icon: 'settings',
  },
};

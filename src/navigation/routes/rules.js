import { RulesScreen } from '../../screens/rules/RulesScreen';

/** Route name to screen component. Every tab's stack registers these. */
export const rulesRoutes = { Rules: RulesScreen };

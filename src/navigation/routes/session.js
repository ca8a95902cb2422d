import { SessionScreen } from '../../screens/session/SessionScreen';

export const sessionRoutes = { Session: SessionScreen };

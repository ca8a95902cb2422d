import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SHARED_ROUTES } from './routes';
import { TABS } from './tabs';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which competes with a drag on the graph.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** The stack of one tab. It holds every shared route, so a screen opens in the current tab. */
export function TabStack({ route }) {
  const { rootName, rootScreen } = TABS[route.name];

  return (
    <Stack.Navigator initialRouteName={rootName} screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name={rootName} component={rootScreen} />
      {Object.entries(SHARED_ROUTES).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

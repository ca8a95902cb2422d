import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { navigationRef } from '../components/navigationRef';
import { useTheme } from '../theme/ThemeContext';
import { FloatingTabBar } from './FloatingTabBar';
import { NavigationEffects } from './NavigationEffects';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <FloatingTabBar {...props} />;
}

function createNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };
}

export function TabNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {Object.keys(TABS).map((name) => (
          <Tab.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tab.Navigator>
      {isReady && <NavigationEffects />}
    </NavigationContainer>
  );
}

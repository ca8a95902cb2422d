import { useEffect, useState } from 'react';

import { AppProviders } from './src/components/AppProviders';
import { AppShell } from './src/components/AppShell';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createAppStore } from './src/store/createAppStore';
import { startApp } from './src/store/lifecycle';

export function App({ services }) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    const startPromise = startApp(store);
    return () => {
      startPromise.then((stopApp) => stopApp());
    };
  }, [store]);

  return (
    <AppProviders store={store}>
      <AppShell>
        <RootNavigator />
      </AppShell>
    </AppProviders>
  );
}

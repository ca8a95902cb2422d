import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useSelector } from '../store/StoreContext';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  const isOnboarded = useSelector((state) => state.settings.disclaimerAccepted);
  return isOnboarded ? <TabNavigator /> : <OnboardingScreen />;
}

import { NewerFormatScreen } from '../screens/storage/NewerFormatScreen';
import { useSelector } from '../store/StoreContext';
import { OnboardingFlow } from './OnboardingFlow';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  const hasNewerFormat = useSelector((state) => state.storageStatus.hasNewerFormat);
  const isOnboarded = useSelector((state) => state.settings.disclaimerAccepted);

  if (hasNewerFormat) return <NewerFormatScreen />;
  return isOnboarded ? <TabNavigator /> : <OnboardingFlow />;
}

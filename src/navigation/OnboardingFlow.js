import { useEffect, useState } from 'react';

import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { CorruptSettingsScreen } from '../screens/storage/CorruptSettingsScreen';
import { UnreadableDataScreen } from '../screens/storage/UnreadableDataScreen';
import { selectStorageStatus } from '../store/selectors';
import { useAppStore, useSelector } from '../store/StoreContext';

/** Onboarding, after an explanation when the cause is a storage fault and not a new install. */
export function OnboardingFlow() {
  const { notifier } = useAppStore().services;
  const { unreadableKeys, corruptKeys } = useSelector(selectStorageStatus);
  const [isFaultAcknowledged, setIsFaultAcknowledged] = useState(false);
  const acknowledgeFault = () => setIsFaultAcknowledged(true);

  // Discards presses. The notifier would otherwise deliver the last one when the tabs open.
  useEffect(() => notifier.subscribeToPress(() => {}), [notifier]);

  if (isFaultAcknowledged) return <OnboardingScreen />;
  if (unreadableKeys.length > 0) return <UnreadableDataScreen onContinue={acknowledgeFault} />;
  if (corruptKeys.includes('settings')) {
    return <CorruptSettingsScreen onContinue={acknowledgeFault} />;
  }
  return <OnboardingScreen />;
}

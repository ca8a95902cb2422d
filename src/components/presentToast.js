import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Shows and announces the translated `message`. `action` is `{ label, onPress }`. */
export function presentToast({ type, message, action }) {
  const visibilityTime = action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  // An action takes touches, so its toast goes near the thumb and leaves the Back button free.
  const position = action ? 'bottom' : 'top';
  Toast.show({ type, position, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

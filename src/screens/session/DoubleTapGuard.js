import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Ignores touches briefly after `layoutKey` changes. A tap moves the controls, so the second tap
 * of a double tap would otherwise press whichever control arrived under the finger.
 */
export function DoubleTapGuard({ layoutKey, style, ...viewProps }) {
  const [settledKey, setSettledKey] = useState(layoutKey);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledKey(layoutKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [layoutKey]);

  return (
    <View
      collapsable={false}
      style={[style, settledKey !== layoutKey && styles.locked]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'box-only' } });

import { createContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const OverlayHostContext = createContext(null);

/**
 * Draws every open Overlay above `children`, the latest on top. Overlays are views rather than
 * native modals because iOS cannot present a modal while another is being dismissed.
 */
export function OverlayHost({ children }) {
  const [elementsById, setElementsById] = useState(() => new Map());

  const host = useMemo(
    () => ({
      setOverlay: (id, element) => setElementsById((current) => new Map(current).set(id, element)),
      removeOverlay: (id) =>
        setElementsById((current) => new Map([...current].filter(([key]) => key !== id))),
    }),
    [],
  );

  return (
    <OverlayHostContext value={host}>
      <View style={styles.fill}>
        <View style={styles.fill} collapsable={false} aria-hidden={elementsById.size > 0}>
          {children}
        </View>
        {[...elementsById].map(([id, element], index) => (
          <View
            key={id}
            style={StyleSheet.absoluteFill}
            collapsable={false}
            aria-hidden={index < elementsById.size - 1}
          >
            {element}
          </View>
        ))}
      </View>
    </OverlayHostContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });

import { createContext, useContext, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { BottomSheet } from './BottomSheet';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useScrollProps } from './useScrollProps';

const DirtyChangeContext = createContext(null);

/** A BottomSheet that asks before it closes over unsaved changes. Its child renders a FormSheetBody. */
export function FormSheet({ onClose, children, ...sheetProps }) {
  const confirmDiscard = useConfirmDiscard();
  const [isDirty, setIsDirty] = useState(false);

  async function handleClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet {...sheetProps} isScrollable={false} onClose={handleClose}>
      <DirtyChangeContext value={setIsDirty}>{children}</DirtyChangeContext>
    </BottomSheet>
  );
}

/** Scrolling fields above a pinned `footer`. */
export function FormSheetBody({ isDirty, footer, children }) {
  const styles = useStyles(createStyles);
  const scrollProps = useScrollProps();
  const setIsDirty = useContext(DirtyChangeContext);

  useEffect(() => {
    setIsDirty(isDirty);
  }, [isDirty, setIsDirty]);

  return (
    <>
      <ScrollView {...scrollProps} alwaysBounceVertical={false}>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

function createStyles({ spacing }) {
  return {
    footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  };
}

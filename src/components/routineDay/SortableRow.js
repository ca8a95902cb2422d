import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useStyles } from '../../theme/ThemeContext';
import { Divider } from '../Divider';
import { Icon } from '../Icon';

const HANDLE_SIZE = 52;

/** A row of a SortableList. Screen readers skip the handle and use Move up and Move down. */
export function SortableRow({ id, hasGestures = true, children }) {
  const styles = useStyles(createStyles);
  const Handle = hasGestures ? Sortable.Handle : View;
  return (
    <View style={styles.container}>
      <Divider style={styles.divider} />
      <View style={styles.row}>
        <View style={styles.content}>{children}</View>
        <Handle style={styles.handle}>
          <View testID={`drag-handle-${id}`}>
            <Icon name="reorder-two-outline" color="textSubtle" size={24} />
          </View>
        </Handle>
      </View>
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    container: { backgroundColor: colors.surface },
    divider: { marginHorizontal: spacing.lg },
    row: { flexDirection: 'row', paddingLeft: spacing.lg },
    content: { flex: 1 },
    handle: {
      flexGrow: 1,
      maxWidth: HANDLE_SIZE,
      minWidth: HANDLE_SIZE,
      minHeight: HANDLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
  };
}

import { BottomSheet } from './BottomSheet';
import { DividedList } from './DividedList';
import { ListRow } from './ListRow';

/**
 * A menu. Each action is `{ label, subtitle, icon, isDestructive, isDisabled, onPress }`; falsy
 * entries are left out. `onClose` is called before `onPress`.
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  function handlePress(action) {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet {...sheetProps} onClose={onClose}>
      <DividedList>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            isDestructive={action.isDestructive}
            isDisabled={action.isDisabled}
            hasChevron={false}
            onPress={() => handlePress(action)}
          />
        ))}
      </DividedList>
    </BottomSheet>
  );
}

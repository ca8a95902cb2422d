import { BottomSheet } from './BottomSheet';
import { DividedList } from './DividedList';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** Picks one of `options`, each `{ value, label, subtitle, icon }`, and then closes. */
export function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  function handlePress(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <BottomSheet {...sheetProps} onClose={onClose}>
      <DividedList role="radiogroup">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              subtitle={option.subtitle}
              icon={option.icon}
              hasChevron={false}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'actionText' : 'outlineStrong'}
                  size={24}
                />
              }
              onPress={() => handlePress(option)}
            />
          );
        })}
      </DividedList>
    </BottomSheet>
  );
}

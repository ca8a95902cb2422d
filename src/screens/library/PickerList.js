import { CreateButton } from './CreateButton';
import { NoMatches } from './NoMatches';
import { OptionList } from './OptionList';
import { OptionRow } from './OptionRow';
import { usePickerContent } from './usePickerContent';

/** The options for `target`. They are checkboxes with `selectedKeys`, and buttons when it is null. */
export function PickerList({ target, filters, selectedKeys, onPressOption, onCreate }) {
  const { sections, getTag } = usePickerContent(target, filters.applyFilters);
  const hasOptions = sections.some(({ options }) => options.length > 0);
  const createButton = (
    <CreateButton name={filters.query.trim()} sections={sections} onPress={onCreate} />
  );

  function renderOption(option) {
    return (
      <OptionRow
        option={option}
        {...getTag(option)}
        isDisabled={target.type === 'library' && option.exercise?.archived === false}
        selectionNumber={selectedKeys ? selectedKeys.indexOf(option.key) + 1 : undefined}
        onPress={onPressOption}
      />
    );
  }

  return (
    <OptionList
      sections={sections}
      filters={filters}
      renderOption={renderOption}
      ListEmptyComponent={<NoMatches filters={filters}>{createButton}</NoMatches>}
      ListFooterComponent={hasOptions ? createButton : null}
    />
  );
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { pickExercises } from '../../store/pickerActions';
import { useAppStore } from '../../store/StoreContext';
import { CreateButton } from './CreateButton';
import { ExerciseFilters } from './ExerciseFilters';
import { NoMatches } from './NoMatches';
import { OptionList } from './OptionList';
import { OptionRow } from './OptionRow';
import { useExerciseFilters } from './useExerciseFilters';
import { usePickerContent } from './usePickerContent';
import { usePickerSelection } from './usePickerSelection';

/** Route params: the `target` of `pickExercises`, and an optional `muscle` and `query` to start with. */
export function ExercisePickerScreen({ navigation, route }) {
  const { target, muscle, query, createdExerciseId } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  const filters = useExerciseFilters({ muscle, query });
  const { subtitle, sections, getTag } = usePickerContent(target, filters.applyFilters);
  const { selectedKeys, toggleOption } = usePickerSelection(createdExerciseId);
  const isMultiple = target.type === 'day' || target.type === 'library';
  const disableGuard = useUnsavedChangesGuard(target.type === 'day' && selectedKeys.length > 0);

  const finishPicking = useCallback(
    (keys) => {
      // The second tap of a double tap arrives while the screen is leaving.
      if (!navigation.isFocused()) return;
      disableGuard();
      pickExercises(store, target, keys);
      navigation.goBack();
    },
    [disableGuard, navigation, store, target],
  );
  const pickOption = useCallback(({ key }) => finishPicking([key]), [finishPicking]);

  function openEditor() {
    navigation.push('ExerciseEditor', {
      draft: {
        name: filters.query.trim(),
        primaryMuscle: filters.muscle,
        equipment: filters.equipment,
      },
      picker: { target, selectedKeys },
    });
  }

  function renderOption(option) {
    return (
      <OptionRow
        option={option}
        {...getTag(option)}
        isDisabled={target.type === 'library' && option.exercise?.archived === false}
        selectionNumber={isMultiple ? selectedKeys.indexOf(option.key) + 1 : undefined}
        onPress={isMultiple ? toggleOption : pickOption}
      />
    );
  }

  const header = (
    <>
      <BackHeader
        title={t(`library.picker.title.${target.type}`)}
        subtitle={subtitle}
        trailing={
          <IconButton
            icon="add"
            color="actionText"
            label={t('library.editor.newTitle')}
            onPress={openEditor}
          />
        }
      />
      <ExerciseFilters filters={filters} />
    </>
  );
  const footer = selectedKeys.length > 0 && (
    <Button
      label={t('library.picker.add', { count: selectedKeys.length })}
      onPress={() => finishPicking(selectedKeys)}
    />
  );
  const hasOptions = sections.some(({ options }) => options.length > 0);
  const createButton = (
    <CreateButton name={filters.query.trim()} sections={sections} onPress={openEditor} />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <OptionList
        sections={sections}
        filters={filters}
        renderOption={renderOption}
        ListEmptyComponent={<NoMatches filters={filters}>{createButton}</NoMatches>}
        ListFooterComponent={hasOptions ? createButton : null}
      />
    </Screen>
  );
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { DeferredContent } from '../../components/DeferredContent';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { pickExercises } from '../../store/pickerActions';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { ExerciseFilters } from './ExerciseFilters';
import { PickerList } from './PickerList';
import { selectReplacedExercise, selectTargetDay } from './pickerSelectors';
import { useExerciseFilters } from './useExerciseFilters';
import { usePickerSelection } from './usePickerSelection';

/** Route params: the `target` of `pickExercises`, and an optional `muscle` and `query` to start with. */
export function ExercisePickerScreen({ navigation, route }) {
  const { target, muscle, query, createdExerciseId } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  const filters = useExerciseFilters({ muscle, query });
  const targetName = useSelector(
    (state) =>
      (selectTargetDay(state, target) ?? selectReplacedExercise(state, target))?.name ?? '',
  );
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

  const header = (
    <>
      <BackHeader
        title={t(`library.picker.title.${target.type}`)}
        subtitle={t(`library.picker.subtitle.${target.type}`, { name: targetName })}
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

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <DeferredContent>
        <PickerList
          target={target}
          filters={filters}
          selectedKeys={isMultiple ? selectedKeys : null}
          onPressOption={isMultiple ? toggleOption : pickOption}
          onCreate={openEditor}
        />
      </DeferredContent>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldRow } from '../../components/FieldRow';
import { SearchField } from '../../components/SearchField';
import { useKeyboardVisibility } from '../../components/useKeyboardVisibility';
import { EQUIPMENT, MUSCLES } from '../../constants/exercise';
import { useStyles } from '../../theme/ThemeContext';
import { FilterButton } from './FilterButton';

/** `filters` is the result of `useExerciseFilters`. */
export function ExerciseFilters({ filters }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isKeyboardVisible = useKeyboardVisibility();
  return (
    <View style={styles.filters}>
      <SearchField
        label={t('library.search')}
        value={filters.query}
        onChangeText={(query) => filters.update({ query })}
      />
      {!isKeyboardVisible && (
        <FieldRow>
          <FilterButton
            name="muscle"
            values={MUSCLES}
            value={filters.muscle}
            onChange={(muscle) => filters.update({ muscle })}
          />
          <FilterButton
            name="equipment"
            values={EQUIPMENT}
            value={filters.equipment}
            onChange={(equipment) => filters.update({ equipment })}
          />
        </FieldRow>
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return { filters: { gap: spacing.sm } };
}

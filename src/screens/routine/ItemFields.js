import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../components/Field';
import { FieldRow } from '../../components/FieldRow';
import { Stepper } from '../../components/Stepper';
import { selectSessionsByExerciseId } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { getLoadKind } from '../../utils/loadKind';
import { SetsAndRestFields } from './SetsAndRestFields';

/** `form` is the result of `useItemFields`. */
export function ItemFields({ form: { fields, isRangeInverted }, exercise, startWeightRef }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasHistory = useSelector(selectSessionsByExerciseId).has(exercise.id);
  const { repMin, repMax, startWeight } = fields;
  const rangeError = isRangeInverted && t('routine.item.rangeError', { min: repMin.value });

  return (
    <View style={styles.fields}>
      <SetsAndRestFields fields={fields} />
      <Field
        hint={
          repMax.isValid && !isRangeInverted && t('routine.item.rangeHint', { count: repMax.value })
        }
      >
        <FieldRow>
          <Stepper
            label={t('routine.item.repMin')}
            caption={t('common.unit.reps')}
            {...repMin.stepperProps}
          />
          <Stepper
            label={t('routine.item.repMax')}
            caption={t('common.unit.reps')}
            {...repMax.stepperProps}
            error={repMax.stepperProps.error ?? rangeError}
          />
        </FieldRow>
      </Field>
      <Stepper
        ref={startWeightRef}
        label={t(`routine.item.startWeight.${getLoadKind(exercise)}`)}
        caption={exercise.unit}
        placeholder="–"
        hint={hasHistory ? t('routine.item.startHintWithHistory') : t('routine.item.startHint')}
        {...startWeight.stepperProps}
      />
    </View>
  );
}

function createStyles({ spacing }) {
  return { fields: { gap: spacing.lg, paddingVertical: spacing.xs } };
}

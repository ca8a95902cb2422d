import { useTranslation } from 'react-i18next';

import { getLoadKind } from '../utils/loadKind';
import { FieldRow } from './FieldRow';
import { Stepper } from './Stepper';

/** The weight and reps steppers of one set. `fields` comes from `useSetFields`. */
export function SetFields({ fields }) {
  const { t } = useTranslation();
  const { exercise, unit, weightField, repsField } = fields;

  return (
    <FieldRow>
      <Stepper
        size="large"
        label={t('common.field.weight')}
        caption={t(`session.loadCaption.${getLoadKind(exercise)}`, { unit })}
        placeholder={t('session.emptyWeight')}
        {...weightField.stepperProps}
      />
      <Stepper
        size="large"
        label={t('common.field.reps')}
        caption={t('common.unit.reps')}
        {...repsField.stepperProps}
      />
    </FieldRow>
  );
}

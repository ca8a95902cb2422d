import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { EQUIPMENT, UNITS } from '../../constants/exercise';
import { ChoiceField } from './ChoiceField';

/** Equipment, unit, increment and assistance. `form` is the result of `useExerciseForm`. */
export function LoadingFields({ form, savedUnit, incrementRef }) {
  const { t } = useTranslation();
  const { equipment, unit, isAssisted } = form.values;
  const isUnitChanged = savedUnit !== undefined && unit !== savedUnit;
  const unitOptions = UNITS.map((value) => ({
    value,
    label: t(`common.unit.${value}`),
    accessibilityLabel: t(`common.unitName.${value}`),
  }));

  return (
    <>
      <ChoiceField
        label={t('library.filter.equipment')}
        group="equipment"
        values={EQUIPMENT}
        value={equipment}
        onChange={(value) => form.update({ equipment: value })}
      />
      <Card>
        <Field
          label={t('library.editor.unit')}
          hint={isUnitChanged && t('library.editor.unitHint')}
        >
          <SegmentedControl
            label={t('library.editor.unit')}
            options={unitOptions}
            value={unit}
            onChange={(value) => form.update({ unit: value })}
          />
        </Field>
        <Stepper
          ref={incrementRef}
          label={t('library.editor.increment')}
          hint={t('library.editor.incrementHint')}
          caption={unit}
          {...form.incrementField.stepperProps}
        />
      </Card>
      <Card isList>
        <SwitchRow
          title={t('library.editor.assisted')}
          subtitle={t('library.editor.assistedHint')}
          value={isAssisted}
          onChange={(value) => form.update({ isAssisted: value })}
        />
      </Card>
    </>
  );
}

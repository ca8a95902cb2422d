import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/Field';

/** Labelled chips for `values`, whose texts are `common.<group>.<value>`. */
export function ChoiceField({ label, hint, error, group, values, ...chipProps }) {
  const { t } = useTranslation();
  const options = values.map((value) => ({ value, label: t(`common.${group}.${value}`) }));
  return (
    <Card>
      <Field label={label} hint={hint} error={error} />
      <ChipGroup label={label} options={options} {...chipProps} />
    </Card>
  );
}

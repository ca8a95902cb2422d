import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../components/FieldRow';
import { Stepper } from '../../components/Stepper';
import { useFormat } from '../../i18n/useFormat';

/** `fields` is the result of `useSetsAndRestFields`. */
export function SetsAndRestFields({ fields: { sets, restSec }, placeholder }) {
  const { t } = useTranslation();
  const { formatTimer } = useFormat();
  const restCaption =
    restSec.value === null
      ? t('common.unit.seconds')
      : t('routine.item.restCaption', { time: formatTimer(restSec.value) });
  return (
    <FieldRow>
      <Stepper
        label={t('common.field.sets')}
        caption={t('common.unit.sets')}
        placeholder={placeholder}
        {...sets.stepperProps}
      />
      <Stepper
        label={t('common.field.rest')}
        caption={restCaption}
        placeholder={placeholder}
        {...restSec.stepperProps}
      />
    </FieldRow>
  );
}

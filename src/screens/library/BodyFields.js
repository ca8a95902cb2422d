import { useTranslation } from 'react-i18next';

import { MUSCLES, ZONES } from '../../constants/exercise';
import { ChoiceField } from './ChoiceField';

/** The muscle and the load zones. `form` is the result of `useExerciseForm`. */
export function BodyFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        label={t('library.editor.muscle')}
        hint={t('library.editor.muscleHint')}
        error={form.isMuscleErrorVisible && t('library.editor.muscleError')}
        group="muscle"
        values={MUSCLES}
        value={form.values.primaryMuscle}
        onChange={(primaryMuscle) => form.update({ primaryMuscle })}
      />
      <ChoiceField
        label={t('library.editor.zones')}
        hint={t('library.editor.zonesHint')}
        group="zone"
        values={ZONES}
        value={form.values.loadZones}
        isMultiple
        onChange={(loadZones) => form.update({ loadZones })}
      />
    </>
  );
}

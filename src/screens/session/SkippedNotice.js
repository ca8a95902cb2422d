import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useExercise } from '../../components/useExercise';
import { resumeExercise } from '../../store/sessionExerciseActions';
import { useAppStore } from '../../store/StoreContext';
import { findSubstitute } from '../../training/session/progress';

export function SkippedNotice({ session, sessionExercise }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const substitute = useExercise(findSubstitute(session, sessionExercise)?.exerciseId);

  return (
    <Banner
      icon={substitute ? 'swap-horizontal' : 'play-skip-forward'}
      title={
        substitute
          ? t('session.skipped.swappedTitle', { name: substitute.name })
          : t('session.skipped.title')
      }
      actions={[
        {
          label: t('session.skipped.resume'),
          onPress: () => resumeExercise(store, sessionExercise.id),
        },
      ]}
    />
  );
}

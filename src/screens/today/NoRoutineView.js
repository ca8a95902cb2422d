import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { openInTab } from '../../components/navigationRef';
import { selectFinishedSessions, selectRoutineDays } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { selectCurrentCheckIn } from '../../store/todaySelectors';
import { ReadinessCard } from './ReadinessCard';
import { TodayLayout } from './TodayLayout';

function getEmptyStateName(dayCount, sessionCount) {
  if (dayCount > 0) return 'emptyDays';
  return sessionCount > 0 ? 'historyOnly' : 'noRoutine';
}

/** Today while no routine day has an exercise. */
export function NoRoutineView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkIn = useSelector(selectCurrentCheckIn);
  const dayCount = useSelector(selectRoutineDays).length;
  const sessionCount = useSelector(selectFinishedSessions).length;
  const stateName = getEmptyStateName(dayCount, sessionCount);

  function handleOpenRoutine() {
    openInTab('RoutineTab', 'Routine');
  }

  const footer = (
    <>
      {dayCount > 0 ? (
        <Button label={t('today.empty.addExercises')} onPress={handleOpenRoutine} />
      ) : (
        <Button
          label={t('today.empty.createRoutine')}
          onPress={() => navigation.navigate('CreateRoutine')}
        />
      )}
      {sessionCount === 0 && (
        <Button
          variant="secondary"
          label={t('today.empty.importHistory')}
          isCompact
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </>
  );

  const rulesButton = (
    <IconButton
      icon="information-circle-outline"
      color="actionText"
      label={t('rules.title')}
      onPress={() => navigation.navigate('Rules')}
    />
  );
  const prompt = {
    title: t(`today.empty.${stateName}.title`),
    message: t(`today.empty.${stateName}.message`, { count: sessionCount }),
  };

  return (
    <TodayLayout
      title={t('common.tab.today')}
      trailing={rulesButton}
      footer={footer}
      hasRulesLink={false}
    >
      {checkIn ? (
        <>
          <ReadinessCard checkIn={checkIn} />
          <Banner icon="barbell" {...prompt} />
        </>
      ) : (
        <EmptyState illustration="routine" {...prompt} />
      )}
    </TodayLayout>
  );
}

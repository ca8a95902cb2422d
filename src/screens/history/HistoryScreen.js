import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TitleHeader } from '../../components/TitleHeader';
import { useFormat } from '../../i18n/useFormat';
import { selectPastSessions } from '../../store/historySelectors';
import { useSelector } from '../../store/StoreContext';
import { EmptyHistory } from './EmptyHistory';
import { ExerciseList } from './exercises/ExerciseList';
import { SessionList } from './sessions/SessionList';

const VIEWS = ['sessions', 'exercises'];

export function HistoryScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const sessions = useSelector(selectPastSessions);
  const [view, setView] = useState('sessions');
  const count = sessions.length;

  if (count === 0) return <EmptyHistory />;

  const header = (
    <>
      <TitleHeader
        overline={t('history.sessionCount', { count, countText: formatNumber(count) })}
        title={t('common.tab.history')}
      />
      <SegmentedControl
        label={t('history.view.label')}
        options={VIEWS.map((value) => ({ value, label: t(`history.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {/* The key returns the calendar to the newest month when a session is finished. */}
      {view === 'sessions' ? <SessionList key={sessions[0].id} /> : <ExerciseList />}
    </Screen>
  );
}

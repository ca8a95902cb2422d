import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { FeelSheet } from '../../../components/FeelSheet';
import { ListRow } from '../../../components/ListRow';
import { changeSessionFeel } from '../../../store/historyActions';
import { selectCheckInsById } from '../../../store/selectors';
import { useAppStore, useSelector } from '../../../store/StoreContext';
import { isFinished } from '../../../training/history';
import { CheckInSummary } from './CheckInSummary';

/** The check-in before `session` and the feel after it. An unfinished session has no feel yet. */
export function ConditionCard({ session }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const checkIn = useSelector((state) => selectCheckInsById(state).get(session.checkInId));
  const [isChangingFeel, setIsChangingFeel] = useState(false);
  if (!checkIn && !isFinished(session)) return null;

  return (
    <>
      <Card isList tone={checkIn?.light}>
        {checkIn && <CheckInSummary checkIn={checkIn} />}
        {isFinished(session) && (
          <ListRow
            icon="speedometer-outline"
            title={t('history.detail.feel')}
            subtitle={session.feel ? t(`common.feel.${session.feel}`) : t('history.detail.noFeel')}
            onPress={() => setIsChangingFeel(true)}
          />
        )}
      </Card>
      {isChangingFeel && (
        <FeelSheet
          value={session.feel}
          onSelect={(feel) => changeSessionFeel(store, session.id, feel)}
          onClose={() => setIsChangingFeel(false)}
        />
      )}
    </>
  );
}

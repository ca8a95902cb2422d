import { useTranslation } from 'react-i18next';

import { selectPastSession } from '../../../store/historySelectors';
import { useSelector } from '../../../store/StoreContext';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { SessionDetail } from './SessionDetail';

export function SessionDetailScreen({ route }) {
  const { t } = useTranslation();
  const session = useSelector((state) => selectPastSession(state, route.params.sessionId));
  if (session) return <SessionDetail key={session.id} session={session} />;

  return (
    <MissingRecordScreen
      title={t('history.missing.sessionTitle')}
      message={t('history.missing.sessionMessage')}
    />
  );
}

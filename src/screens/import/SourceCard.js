import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormat } from '../../i18n/useFormat';
import { toLocalDate } from '../../utils/time';
import { SessionTimeline } from './SessionTimeline';

/** Where the file of a `plan` comes from, and the time that it covers. */
export function SourceCard({ plan }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { kind, preview, sessionDates } = plan;
  const isBackup = kind === 'backup';
  const overline = isBackup
    ? t('import.preview.exportedOn', {
        date: formatShortDate(toLocalDate(Date.parse(preview.contents.exportedAt))),
      })
    : t('import.preview.historyFrom');

  return (
    <Card>
      <View>
        <AppText variant="overline" color="actionText">
          {overline}
        </AppText>
        <AppText variant="cardTitle" role="heading">
          {t(`import.source.${isBackup ? 'backup' : preview.source}`)}
        </AppText>
      </View>
      {sessionDates.length > 0 && <SessionTimeline dates={sessionDates} />}
    </Card>
  );
}

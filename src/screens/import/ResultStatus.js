import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { useAnnouncement } from '../../components/useAnnouncement';
import { selectStorageStatus } from '../../store/selectors';
import { retryStorage } from '../../store/storageActions';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { selectTodayDay } from '../../store/todaySelectors';
import { useStyles } from '../../theme/ThemeContext';

/** Reports success only once the import is in storage. */
export function ResultStatus({ receipt }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const styles = useStyles(createStyles);
  const { failedWriteCount } = useSelector(selectStorageStatus);
  const nextDay = useSelector(selectTodayDay);
  const isUnsaved = !receipt.isSaved && failedWriteCount > 0;
  const title = t(isUnsaved ? 'import.result.unsaved.title' : `import.result.${receipt.kind}`);
  useAnnouncement(title);

  if (isUnsaved) {
    return (
      <Banner
        type="error"
        title={title}
        message={t('import.result.unsaved.message')}
        actions={[{ label: t('common.action.retry'), onPress: () => retryStorage(store) }]}
      />
    );
  }

  return (
    <Card role="status" tone="green" style={styles.card}>
      <IconBadge icon="checkmark" tone="green" size={48} />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" color="green">
          {title}
        </AppText>
        <AppText variant="detail" color="textSubtle">
          {nextDay
            ? t('import.result.nextDay', { name: nextDay.name })
            : t('import.result.noRoutine')}
        </AppText>
      </View>
    </Card>
  );
}

function createStyles() {
  return { card: { flexDirection: 'row', alignItems: 'center' }, texts: { flex: 1, gap: 2 } };
}

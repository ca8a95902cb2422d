import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/BackHeader';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { StatRow } from '../../components/StatRow';
import { StatTile } from '../../components/StatTile';
import { useExport } from '../../components/useExport';
import { useFormat } from '../../i18n/useFormat';
import { selectData } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { DeleteConfirmation } from './DeleteConfirmation';
import { ExportOption } from './ExportOption';
import { useLastExportDate } from './useLastExportDate';

const COUNTED_COLLECTIONS = ['sessions', 'checkIns', 'exercises'];

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const data = useSelector(selectData);
  const date = useLastExportDate();
  const { busyFormat, startExport } = useExport();
  const isExporting = busyFormat !== null;

  return (
    <Screen
      header={<BackHeader title={t('settings.delete.title')} />}
      footer={<DeleteConfirmation isDisabled={isExporting} />}
    >
      <Card tone="red" style={styles.warning}>
        <IconBadge icon="trash-outline" tone="red" />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{t('settings.delete.warning')}</AppText>
          <AppText variant="detail" color="textSubtle">
            {t('settings.delete.message')}
          </AppText>
        </View>
      </Card>
      <Card isList>
        <ExportOption
          icon="share-outline"
          title={t('settings.delete.exportFirst')}
          subtitle={
            date ? t('settings.delete.lastExport', { date }) : t('settings.delete.neverExported')
          }
          isBusy={isExporting}
          onPress={() => startExport('json')}
        />
      </Card>
      <StatRow>
        {COUNTED_COLLECTIONS.map((name) => (
          <StatTile
            key={name}
            value={format.formatNumber(data[name].length)}
            label={t(`settings.delete.${name}`, { count: data[name].length })}
          />
        ))}
      </StatRow>
    </Screen>
  );
}

function createStyles() {
  return {
    warning: { flexDirection: 'row', alignItems: 'center' },
    texts: { flex: 1, gap: 2 },
  };
}

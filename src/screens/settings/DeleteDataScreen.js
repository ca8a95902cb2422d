import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/BackHeader';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useExport } from '../../components/useExport';
import { useFormat } from '../../i18n/useFormat';
import { selectData } from '../../store/selectors';
import { selectHasUnreadableData } from '../../store/storageActions';
import { useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { DeleteConfirmation } from './DeleteConfirmation';
import { ExportOption } from './ExportOption';
import { useLastExportDate } from './useLastExportDate';

const COLLECTION_ICONS = {
  sessions: 'stats-chart-outline',
  checkIns: 'sunny-outline',
  routineDays: 'calendar-outline',
  exercises: 'barbell-outline',
};

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles(createStyles);
  const { isNarrow } = useCompactLayout();
  const data = useSelector(selectData);
  const isIncomplete = useSelector(selectHasUnreadableData);
  const date = useLastExportDate();
  const { busyFormat, startExport } = useExport();
  const isExporting = busyFormat !== null;

  return (
    <Screen
      header={<BackHeader title={t('settings.delete.title')} />}
      footer={<DeleteConfirmation isDisabled={isExporting} />}
    >
      <Card tone="red" style={styles.warning}>
        {!isNarrow && <IconBadge icon="trash-outline" tone="red" />}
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
      {isIncomplete && <Banner type="warning" message={t('settings.export.incomplete')} />}
      <Section title={t('settings.delete.stored')}>
        <Card isList>
          {Object.entries(COLLECTION_ICONS).map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`settings.delete.${name}`)}
              value={format.formatNumber(data[name].length)}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

function createStyles() {
  return {
    warning: { flexDirection: 'row', alignItems: 'center' },
    texts: { flex: 1, gap: 2 },
  };
}

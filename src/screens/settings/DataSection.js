import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ExportSheet } from './ExportSheet';
import { useLastExportDate } from './useLastExportDate';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useLastExportDate();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Section title={t('settings.data.title')}>
      <Card isList>
        <ListRow
          icon="download-outline"
          title={t('settings.data.import')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="share-outline"
          title={t('settings.export.title')}
          value={date ? t('settings.export.last', { date }) : t('settings.export.never')}
          onPress={() => setIsSheetVisible(true)}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('settings.delete.title')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </Card>
      <AppText variant="detail" color="textSubtle">
        {t('settings.data.onlyBackup')}
      </AppText>
      {isSheetVisible && <ExportSheet onClose={() => setIsSheetVisible(false)} />}
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Replaces a screen whose session or exercise was deleted or merged while it was open. */
export function MissingRecordScreen({ title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<BackHeader title={t('common.tab.history')} />}>
      <EmptyState illustration="search" title={title} message={message}>
        <Button
          label={t('history.missing.goBack')}
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </Screen>
  );
}

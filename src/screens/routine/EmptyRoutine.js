import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function EmptyRoutine() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="routine"
      title={t('routine.empty.title')}
      message={t('routine.empty.message')}
    >
      <Button
        label={t('routine.create.title')}
        icon="add"
        onPress={() => navigation.navigate('CreateRoutine')}
      />
      <Button
        label={t('library.title')}
        variant="link"
        onPress={() => navigation.navigate('Library')}
      />
    </EmptyState>
  );
}

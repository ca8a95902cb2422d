import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';

export function AllDoneCard({ setCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card tone="green">
      <ListRow
        leading={<IconBadge icon="checkmark-done" tone="green" />}
        title={t('session.allDone.title')}
        subtitle={t('session.allDone.message', { count: setCount })}
      />
      <Button
        variant="secondary"
        isCompact
        icon="add"
        label={t('session.overview.add')}
        onPress={() => navigation.navigate('ExercisePicker', { target: { type: 'session' } })}
      />
    </Card>
  );
}

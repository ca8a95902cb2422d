import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/BackHeader';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { openInTab } from '../../components/navigationRef';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { STARTER_ROUTINES } from '../../constants/starterRoutines';
import { addStarterRoutine } from '../../store/routineActions';
import { useAppStore } from '../../store/StoreContext';
import { StarterCard } from './StarterCard';

export function CreateRoutineScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useAppStore();

  function startBlankRoutine() {
    navigation.goBack();
    openInTab('RoutineTab', 'Routine', { isAddingDay: true });
  }

  function chooseStarter(starterRoutine) {
    // The second tap of a double tap arrives while the screen is leaving.
    if (!navigation.isFocused()) return;
    addStarterRoutine(store, starterRoutine);
    navigation.goBack();
  }

  return (
    <Screen header={<BackHeader title={t('routine.create.title')} />}>
      <Card isList tone="action">
        <ListRow
          leading={<IconBadge icon="add" />}
          title={t('routine.create.blank')}
          subtitle={t('routine.create.blankHint')}
          onPress={startBlankRoutine}
        />
      </Card>
      <Section title={t('routine.create.starters')}>
        <AppText variant="detail" color="textSubtle">
          {t('routine.create.startersHint')}
        </AppText>
      </Section>
      {STARTER_ROUTINES.map((starterRoutine) => (
        <StarterCard
          key={starterRoutine.key}
          starterRoutine={starterRoutine}
          onPress={() => chooseStarter(starterRoutine)}
        />
      ))}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { DayCard } from '../../components/routineDay/DayCard';
import { useScrollProps } from '../../components/useScrollProps';
import { selectLibraryExercises } from '../../store/librarySelectors';
import { selectHasActiveSession } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { selectTodayDay } from '../../store/todaySelectors';

/** `expansion` is the result of `useDayExpansion`. */
export function DayList({ days, expansion, onAddDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollProps = useScrollProps();
  const scrollRef = useAnimatedRef();
  const nextDay = useSelector(selectTodayDay);
  const isTraining = useSelector(selectHasActiveSession);
  const exerciseCount = useSelector(selectLibraryExercises).length;

  return (
    <Animated.ScrollView ref={scrollRef} {...scrollProps}>
      {isTraining && <Banner message={t('routine.activeSessionNotice')} />}
      {days.map((day) => (
        <DayCard
          key={day.id}
          day={day}
          isNext={day === nextDay}
          isExpanded={expansion.isExpanded(day.id)}
          scrollRef={scrollRef}
          onExpandedChange={(isExpanded) => expansion.setExpanded(day.id, isExpanded)}
        />
      ))}
      <Button label={t('routine.day.add')} icon="add" variant="secondary" onPress={onAddDay} />
      <Card isList>
        <ListRow
          icon="library-outline"
          title={t('library.title')}
          subtitle={t('common.count.exercises', { count: exerciseCount })}
          onPress={() => navigation.navigate('Library')}
        />
      </Card>
    </Animated.ScrollView>
  );
}

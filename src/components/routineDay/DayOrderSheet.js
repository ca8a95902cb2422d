import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { moveDay } from '../../store/routineActions';
import { selectRoutineDays } from '../../store/selectors';
import { useAppStore, useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { SortableList } from './SortableList';
import { SortableRow } from './SortableRow';

export function DayOrderSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('routine.day.reorder')}
      subtitle={t('routine.day.reorderHint')}
      isScrollable={false}
      footer={<Button label={t('common.action.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <DayOrderList />
    </BottomSheet>
  );
}

function DayOrderList() {
  const store = useAppStore();
  const styles = useStyles(createStyles);
  const days = useSelector(selectRoutineDays);
  const scrollRef = useAnimatedRef();
  const renderDay = useCallback(({ item }) => <DayOrderRow day={item} />, []);
  return (
    <Animated.ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <SortableList
        records={days}
        scrollRef={scrollRef}
        renderItem={renderDay}
        onMove={(dayId, toIndex) => moveDay(store, dayId, toIndex)}
      />
    </Animated.ScrollView>
  );
}

function DayOrderRow({ day }) {
  const { t } = useTranslation();
  return (
    <SortableRow id={day.id}>
      <ListRow
        title={day.name}
        subtitle={t('common.count.exercises', { count: day.items.length })}
      />
    </SortableRow>
  );
}

function createStyles({ spacing }) {
  return { content: { paddingBottom: spacing.sm } };
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { openInTab } from '../../components/navigationRef';
import { useConfirm } from '../../components/useConfirm';
import { useScrollProps } from '../../components/useScrollProps';
import { selectExercisesToReview } from '../../store/importSelectors';
import { selectRoutineDays } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { AddedCounts } from './AddedCounts';
import { ResultRoutine } from './ResultRoutine';
import { ResultStatus } from './ResultStatus';
import { StepScreen } from './StepScreen';

export function ResultStep({ receipt, onUndo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const scrollProps = useScrollProps();
  const scrollRef = useAnimatedRef();
  const reviewCount = useSelector(selectExercisesToReview).length;
  const hasRoutine = useSelector(selectRoutineDays).length > 0;

  function openToday() {
    navigation.popToTop();
    openInTab('TodayTab', 'Today');
  }

  async function handleUndo() {
    const isConfirmed = await confirm({
      title: t('import.undo.title'),
      message: t('import.undo.message'),
      confirmLabel: t('import.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) onUndo();
  }

  const mainAction = hasRoutine
    ? { label: t('import.result.openToday'), onPress: openToday }
    : {
        label: t('today.empty.createRoutine'),
        onPress: () => navigation.navigate('CreateRoutine'),
      };

  return (
    <StepScreen
      title={t('import.result.title')}
      trailing={<Button label={t('common.action.undo')} variant="link" onPress={handleUndo} />}
      footer={<Button {...mainAction} />}
      isScrollable={false}
    >
      <Animated.ScrollView ref={scrollRef} {...scrollProps}>
        <ResultStatus receipt={receipt} />
        {Object.values(receipt.added).some((count) => count > 0) && (
          <AddedCounts added={receipt.added} />
        )}
        {reviewCount > 0 && (
          <Card isList tone="yellow">
            <ListRow
              leading={<IconBadge icon="help" tone="yellow" size={36} />}
              title={t('import.review.count', { count: reviewCount })}
              subtitle={t('import.review.optional')}
              onPress={() => navigation.navigate('ExerciseReview')}
            />
          </Card>
        )}
        <ResultRoutine isSuggested={receipt.suggestedDayIds.length > 0} scrollRef={scrollRef} />
      </Animated.ScrollView>
    </StepScreen>
  );
}

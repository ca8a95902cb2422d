import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { CardListItem } from '../../components/CardListItem';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { selectExercisesToReview } from '../../store/importSelectors';
import { useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';

export function ExerciseReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const entries = useSelector(selectExercisesToReview);
  const count = entries.length;
  const subtitle = count > 0 && t('import.review.remaining', { count });
  const header = <BackHeader title={t('import.review.title')} subtitle={subtitle} />;

  if (count === 0) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.action.done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          illustration="done"
          title={t('import.review.done.title')}
          message={t('import.review.done.message')}
        />
      </Screen>
    );
  }

  function renderEntry({ item: { exercise, sessionCount }, index }) {
    return (
      <CardListItem isFirst={index === 0} isLast={index === count - 1}>
        <ListRow
          leading={<IconBadge icon="help" tone="yellow" size={36} />}
          title={exercise.name}
          subtitle={t('common.count.sessions', { count: sessionCount })}
          onPress={() => navigation.navigate('ExerciseEditor', { exerciseId: exercise.id })}
        />
      </CardListItem>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <ScreenList
        data={entries}
        keyExtractor={({ exercise }) => exercise.id}
        renderItem={renderEntry}
        ListHeaderComponent={
          <AppText color="textSubtle" style={styles.introduction}>
            {t('import.review.message')}
          </AppText>
        }
      />
    </Screen>
  );
}

function createStyles({ spacing }) {
  return { introduction: { marginBottom: spacing.md } };
}

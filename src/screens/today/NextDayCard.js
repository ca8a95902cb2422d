import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { selectExercisesById } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';

/** Names the day due next. It shows no numbers, which depend on that day's check-in. */
export function NextDayCard({ day }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const exercisesById = useSelector(selectExercisesById);
  const exerciseNames = day.items.map((item) => exercisesById.get(item.exerciseId).name);

  return (
    <Card style={styles.card}>
      <SectionTitle title={t('today.done.next')} />
      <AppText variant="cardTitle">{day.name}</AppText>
      <AppText variant="detail" color="textSubtle">
        {exerciseNames.join(' · ')}
      </AppText>
    </Card>
  );
}

function createStyles({ spacing }) {
  return { card: { gap: spacing.xs } };
}

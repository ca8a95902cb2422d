import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { selectExercisesToReview } from '../../store/importSelectors';
import { useSelector } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';

export function ReviewBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const count = useSelector(selectExercisesToReview).length;
  if (count === 0) return null;
  return (
    <Banner
      type="warning"
      title={t('library.review.title', { count })}
      message={t('library.review.message')}
      actions={[
        { label: t('library.review.action'), onPress: () => navigation.navigate('ExerciseReview') },
      ]}
      style={styles.banner}
    />
  );
}

function createStyles({ spacing }) {
  return { banner: { marginBottom: spacing.md } };
}

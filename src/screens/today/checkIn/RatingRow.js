import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MAX_RATING } from '../../../constants/rules';
import { useStyles } from '../../../theme/ThemeContext';
import { RATING_ICONS } from '../ratingIcons';
import { Face } from './Face';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

/** Five faces for the rating `name`. `value` is undefined until one is chosen. */
export const RatingRow = memo(function RatingRow({ name, value, isCompact, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const title = t(`common.rating.${name}`);
  const getWord = (rating) => t(`checkIn.word.${name}.${rating}`);

  return (
    <View style={isCompact ? styles.compact : styles.regular}>
      <View style={styles.heading}>
        <Icon name={RATING_ICONS[name]} color="actionText" size={18} />
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
        {value !== undefined && (
          <AppText variant="detailStrong" color="textSubtle">
            {getWord(value)}
          </AppText>
        )}
      </View>
      <View role="radiogroup" aria-label={title} style={styles.faces}>
        {RATINGS.map((rating) => (
          <AppPressable
            key={rating}
            role="radio"
            label={t('checkIn.faceLabel', { title, rating, word: getWord(rating) })}
            aria-checked={rating === value}
            style={styles.face}
            onPress={() => onChange(name, rating)}
          >
            <Face rating={rating} isSelected={rating === value} size={isCompact ? 42 : 52} />
          </AppPressable>
        ))}
      </View>
    </View>
  );
});

function createStyles({ spacing }) {
  return {
    regular: { gap: spacing.md },
    compact: { gap: 2, paddingVertical: 6 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
    faces: { flexDirection: 'row', justifyContent: 'space-between' },
    face: { alignItems: 'center', justifyContent: 'center' },
  };
}

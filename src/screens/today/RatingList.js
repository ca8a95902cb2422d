import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RATING_NAMES } from '../../constants/rules';
import { useStyles } from '../../theme/ThemeContext';
import { RATING_ICONS } from './ratingIcons';

export function RatingList({ checkIn }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.list}>
      {RATING_NAMES.map((name) => (
        <View
          key={name}
          accessible
          role="img"
          aria-label={`${t(`common.rating.${name}`)}: ${checkIn[name]}`}
          style={styles.rating}
        >
          <Icon name={RATING_ICONS[name]} color="textSubtle" size={15} />
          <AppText variant="bodyStrong">{checkIn[name]}</AppText>
        </View>
      ))}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, marginTop: spacing.xs },
    rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  };
}

import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';

/** A longer title, such as the name of a routine day, is set smaller so that more of it fits. */
const LARGE_TITLE_MAX_LENGTH = 20;

/** The large header of a tab's first screen. */
export function TitleHeader({ overline, title, trailing }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {Boolean(overline) && (
          <AppText variant="overline" color="actionText">
            {overline}
          </AppText>
        )}
        <AppText
          variant={title?.length > LARGE_TITLE_MAX_LENGTH ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 54 },
    titles: { flex: 1 },
    trailing: { maxWidth: '50%' },
  };
}

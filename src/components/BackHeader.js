import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a pushed screen. `onBack` defaults to going back in the stack. */
export function BackHeader({ title, subtitle, trailing, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.action.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        <AppText
          variant="heading"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="textSubtle" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 },
  };
}

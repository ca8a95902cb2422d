import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useStyles } from '../../theme/ThemeContext';

export function PrivacyNote() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.note}>
      <Icon name="lock-closed" color="textSubtle" size={13} />
      <AppText variant="caption" color="textSubtle" style={styles.text}>
        {t('onboarding.privacy')}
      </AppText>
    </View>
  );
}

function createStyles() {
  return {
    note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
    text: { flexShrink: 1 },
  };
}

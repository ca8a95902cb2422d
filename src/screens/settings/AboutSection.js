import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LogoMark } from '../../components/LogoMark';
import { Section } from '../../components/Section';
import { useAppStore } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { version } = useAppStore().services.appInfo;

  return (
    <Section title={t('settings.about.title')}>
      <Card isList>
        <ListRow
          icon="book-outline"
          title={t('settings.about.rules')}
          onPress={() => navigation.navigate('Rules')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about.version')}
          value={version}
        />
      </Card>
      <View style={styles.footer}>
        <LogoMark width={56} />
        <AppText variant="detail" color="textSubtle" align="center" style={styles.disclaimer}>
          {t('common.disclaimer')}
        </AppText>
      </View>
    </Section>
  );
}

function createStyles({ spacing }) {
  return {
    footer: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
    disclaimer: { maxWidth: 290 },
  };
}

import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useStyles } from '../../theme/ThemeContext';

export function DisclaimerCard() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <Icon name="medkit-outline" color="actionText" size={22} />
      <AppText variant="detail" color="textSubtle" style={styles.text}>
        {t('common.disclaimer')}
      </AppText>
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { flexDirection: 'row', alignItems: 'center', marginVertical: spacing.xs },
    text: { flex: 1 },
  };
}

import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Overlay
      role="alertdialog"
      label={title}
      placement="center"
      panelStyle={styles.panel}
      onClose={() => onAnswer(false)}
    >
      <ScrollView contentContainerStyle={styles.text} alwaysBounceVertical={false}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {Boolean(message) && <AppText color="textSubtle">{message}</AppText>}
      </ScrollView>
      <View style={styles.actions}>
        <Button
          label={confirmLabel ?? t('common.action.confirm')}
          variant={isDestructive ? 'danger' : 'primary'}
          isCompact
          onPress={() => onAnswer(true)}
        />
        <Button
          label={cancelLabel ?? t('common.action.cancel')}
          variant="secondary"
          isCompact
          onPress={() => onAnswer(false)}
        />
      </View>
    </Overlay>
  );
}

function createStyles({ colors, radius, spacing }) {
  return {
    panel: {
      width: '100%',
      maxWidth: 360,
      gap: spacing.xl,
      padding: spacing.xl,
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    text: { gap: spacing.sm },
    actions: { gap: spacing.sm },
  };
}

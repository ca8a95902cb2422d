import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SetFields } from '../../components/SetFields';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useSetFields } from '../../components/useSetFields';
import { confirmSet, updateRow } from '../../store/setActions';
import { useAppStore } from '../../store/StoreContext';
import { useStyles } from '../../theme/ThemeContext';

/** The current set. Every valid change is stored at once, so it survives closing the app. */
export function SetEditor({ row, address, exercise, name, lastText, viewProps }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const styles = useStyles(createStyles);
  const { isNarrowForText } = useCompactLayout();
  const fields = useSetFields({
    set: row,
    exercise,
    onChange: (changes) => updateRow(store, address, changes),
  });

  function handleConfirm() {
    if (!fields.readValues()) return;
    Keyboard.dismiss();
    confirmSet(store, address);
  }

  return (
    <View style={styles.editor} {...viewProps}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{name}</AppText>
        {Boolean(lastText) && (
          <AppText variant="detail" color="textSubtle" isTabular>
            {lastText}
          </AppText>
        )}
      </View>
      <SetFields fields={fields} />
      <Button
        icon={isNarrowForText ? null : 'checkmark'}
        style={styles.confirmButton}
        label={t('session.set.confirm')}
        onPress={handleConfirm}
      />
    </View>
  );
}

function createStyles({ colors, radius, spacing, splitRow }) {
  return {
    editor: {
      gap: spacing.sm,
      padding: 10,
      borderRadius: radius.button,
      borderWidth: 2,
      borderColor: colors.action,
      backgroundColor: colors.surfaceRaised,
    },
    header: { ...splitRow, alignItems: 'baseline', paddingHorizontal: 2 },
    confirmButton: { paddingHorizontal: spacing.xs },
  };
}

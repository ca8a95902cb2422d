import { useTranslation } from 'react-i18next';

import { useStyles } from '../theme/ThemeContext';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { useInputFocus } from './useInputFocus';

/** `label` is both the placeholder and the accessibility label. */
export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isFocused, focusProps } = useInputFocus(inputProps);

  return (
    <InputFrame isFocused={isFocused} style={[styles.frame, style]}>
      <Icon name="search" color="textSubtle" size={18} />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        onChangeText={onChangeText}
        {...inputProps}
        {...focusProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="textSubtle"
          size={20}
          label={t('common.action.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </InputFrame>
  );
}

function createStyles({ spacing }) {
  return {
    frame: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: 14 },
    input: { flex: 1 },
  };
}

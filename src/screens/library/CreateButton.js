import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useStyles } from '../../theme/ThemeContext';
import { findByName } from '../../training/validateName';

/** Offers to create the searched `name`, unless an option of `sections` already has it. */
export function CreateButton({ name, sections, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (sections.some(({ options }) => findByName(options, name))) return null;
  return (
    <Button
      label={name === '' ? t('library.picker.createOwn') : t('library.picker.create', { name })}
      icon="add"
      variant="secondary"
      style={styles.button}
      onPress={onPress}
    />
  );
}

function createStyles({ spacing }) {
  return { button: { marginTop: spacing.md } };
}

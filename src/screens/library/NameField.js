import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { TextField } from '../../components/TextField';
import { LIMITS } from '../../constants/limits';

/** `form` is the result of `useExerciseForm`. A new exercise can restore its archived namesake. */
export function NameField({ form, isNew, onRestore }) {
  const { t } = useTranslation();
  const { values, nameError, archivedNamesake } = form;
  const errorCode = nameError === 'taken' && archivedNamesake ? 'archived' : nameError;
  return (
    <>
      <TextField
        label={t('common.field.name')}
        value={values.name}
        placeholder={t('library.editor.namePlaceholder')}
        error={errorCode && t(`library.editor.nameError.${errorCode}`, LIMITS.nameLength)}
        enterKeyHint="done"
        onChangeText={(name) => form.update({ name })}
      />
      {isNew && archivedNamesake !== null && (
        <Banner
          icon="time"
          title={t('library.restore.title', { name: archivedNamesake.name })}
          message={t('library.restore.message')}
          actions={[{ label: t('library.restore.action'), onPress: onRestore }]}
        />
      )}
    </>
  );
}

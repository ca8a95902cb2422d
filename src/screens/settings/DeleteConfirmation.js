import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { deleteAllData } from '../../store/storageActions';
import { useAppStore } from '../../store/StoreContext';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteConfirmation({ isDisabled }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [text, setText] = useState('');
  // A keyboard adds a space after a word that it completes.
  const isConfirmed = text.trim() === CONFIRMATION_WORD;

  return (
    <>
      <TextField
        label={t('settings.delete.prompt', { word: CONFIRMATION_WORD })}
        value={text}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setText}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.delete.confirm')}
        isDisabled={isDisabled || !isConfirmed}
        onPress={() => deleteAllData(store)}
      />
    </>
  );
}

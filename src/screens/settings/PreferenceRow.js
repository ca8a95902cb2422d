import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { updateSettings } from '../../store/settingsActions';
import { useAppStore, useSelector } from '../../store/StoreContext';

/** Shows the setting `name`, and opens a sheet of its `options`. `hint` is the sheet's subtitle. */
export function PreferenceRow({ name, icon, title, hint, options }) {
  const store = useAppStore();
  const value = useSelector((state) => state.settings[name]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { label, shortLabel = label } = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={shortLabel}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        subtitle={hint}
        options={options}
        value={value}
        onChange={(newValue) => updateSettings(store, { [name]: newValue })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

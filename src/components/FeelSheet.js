import { useTranslation } from 'react-i18next';

import { FEELS } from '../constants/records';
import { BottomSheet } from './BottomSheet';
import { DividedList } from './DividedList';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';

const FEEL_ICONS = { easy: 'leaf', right: 'thumbs-up', veryHeavy: 'flame' };

/**
 * Asks how a session felt. `value` marks the current answer and `children` go above the choices.
 * `onClose` is called before `onSelect(feel)`.
 */
export function FeelSheet({ value, onSelect, onClose, children, ...sheetProps }) {
  const { t } = useTranslation();

  function handlePress(feel) {
    onClose();
    onSelect(feel);
  }

  return (
    <BottomSheet title={t('session.feel.title')} {...sheetProps} onClose={onClose}>
      {children}
      <DividedList>
        {FEELS.map((feel) => (
          <ListRow
            key={feel}
            role="radio"
            aria-checked={feel === value}
            label={t(`common.feel.${feel}`)}
            title={t(`common.feel.${feel}`)}
            subtitle={t(`session.feel.${feel}`)}
            leading={<IconBadge icon={FEEL_ICONS[feel]} />}
            trailing={feel === value && <Icon name="checkmark" color="actionText" />}
            hasChevron={false}
            onPress={() => handlePress(feel)}
          />
        ))}
      </DividedList>
    </BottomSheet>
  );
}

import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { useKeyboardVisibility } from '../../components/useKeyboardVisibility';

/** The empty result of a search. `children` is the action that adds what is missing. */
export function NoMatches({ filters, children }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardVisibility();
  const actions = (
    <>
      {children}
      {filters.hasChipFilter && (
        <Button
          label={t('library.filter.clear')}
          variant="link"
          onPress={() => filters.update({ muscle: null, equipment: null })}
        />
      )}
    </>
  );

  // The illustration would push the actions behind the keyboard.
  if (isKeyboardVisible) {
    return <Section title={t('library.noMatches')}>{actions}</Section>;
  }
  return (
    <EmptyState illustration="search" title={t('library.noMatches')}>
      {actions}
    </EmptyState>
  );
}

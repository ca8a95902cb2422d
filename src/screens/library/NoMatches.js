import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

/** The empty result of a search. `children` is the action that adds what is missing. */
export function NoMatches({ filters, children }) {
  const { t } = useTranslation();
  return (
    <EmptyState illustration="search" title={t('library.noMatches')}>
      {children}
      {filters.hasChipFilter && (
        <Button
          label={t('library.filter.clear')}
          variant="link"
          onPress={() => filters.update({ muscle: null, equipment: null })}
        />
      )}
    </EmptyState>
  );
}

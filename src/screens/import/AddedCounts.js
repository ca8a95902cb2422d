import { useTranslation } from 'react-i18next';

import { StatRow } from '../../components/StatRow';
import { StatTile } from '../../components/StatTile';
import { useFormat } from '../../i18n/useFormat';

const COUNT_NAMES = ['sessionCount', 'setCount', 'exerciseCount'];

/** The `added` counts of a plan or a receipt. */
export function AddedCounts({ added }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  return (
    <StatRow>
      {COUNT_NAMES.map((name) => (
        <StatTile
          key={name}
          value={formatNumber(added[name])}
          label={t(`import.added.${name}`, { count: added[name] })}
        />
      ))}
    </StatRow>
  );
}

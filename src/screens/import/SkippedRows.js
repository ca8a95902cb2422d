import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormat } from '../../i18n/useFormat';

/** The rows that are left out, by reason. It renders nothing when there are none. */
export function SkippedRows({ skippedRows }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  if (skippedRows.length === 0) return null;

  function describeRows({ count, rowNumbers }) {
    const numbers = rowNumbers.join(', ');
    return count > rowNumbers.length
      ? t('import.skipped.exampleRows', { numbers })
      : t('import.skipped.rows', { count, numbers });
  }

  return (
    <Section title={t('import.skipped.title')}>
      <Card isList>
        {skippedRows.map((entry) => (
          <ListRow
            key={entry.reason}
            icon="remove-circle-outline"
            title={t(`import.skipped.reason.${entry.reason}`)}
            subtitle={describeRows(entry)}
            value={formatNumber(entry.count)}
          />
        ))}
      </Card>
    </Section>
  );
}

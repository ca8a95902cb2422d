import { useEffect, useMemo, useRef } from 'react';

import { CardListItem } from '../../components/CardListItem';
import { ScreenList } from '../../components/ScreenList';
import { SectionTitle } from '../../components/SectionTitle';
import { useStyles } from '../../theme/ThemeContext';

function flattenSections(sections) {
  return sections
    .filter(({ options }) => options.length > 0)
    .flatMap(({ title, options }, sectionIndex) => [
      { key: `title:${title}`, title, isFirst: sectionIndex === 0 },
      ...options.map((option, index) => ({
        key: option.key,
        option,
        isFirst: index === 0,
        isLast: index === options.length - 1,
      })),
    ]);
}

/**
 * A virtualized list of `sections`, each `{ title, options }`, drawn as one card per section. It
 * returns to the top when `filters`, the result of `useExerciseFilters`, change.
 */
export function OptionList({ sections, filters, renderOption, ...listProps }) {
  const styles = useStyles(createStyles);
  const rows = useMemo(() => flattenSections(sections), [sections]);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters.query, filters.muscle, filters.equipment]);

  function renderRow({ item: { title, option, isFirst, isLast } }) {
    if (!option)
      return <SectionTitle title={title} style={[styles.title, !isFirst && styles.laterTitle]} />;
    return (
      <CardListItem isFirst={isFirst} isLast={isLast}>
        {renderOption(option)}
      </CardListItem>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={12}
      windowSize={5}
      {...listProps}
    />
  );
}

function createStyles({ spacing }) {
  return {
    title: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
    laterTitle: { paddingTop: spacing.lg },
  };
}

import { useStyles } from '../theme/ThemeContext';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

/** A ListRow with a Toggle. `accessory` goes before the toggle and may be a control. */
export function SwitchRow({ title, subtitle, icon, accessory, label = title, ...toggleProps }) {
  const styles = useStyles(createStyles);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      style={!subtitle && styles.singleLine}
      trailing={
        <>
          {accessory}
          <Toggle label={label} {...toggleProps} />
        </>
      }
    />
  );
}

function createStyles({ spacing }) {
  return { singleLine: { paddingVertical: spacing.xs } };
}

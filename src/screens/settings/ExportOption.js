import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../theme/ThemeContext';

/** A row that starts an export, and shows a spinner while `isBusy`. */
export function ExportOption({ icon, title, subtitle, isBusy, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ListRow
      label={`${title}, ${subtitle}`}
      title={isBusy ? t('settings.export.preparing') : title}
      subtitle={subtitle}
      leading={<IconBadge icon={icon} />}
      trailing={isBusy && <ActivityIndicator aria-hidden color={colors.actionText} />}
      hasChevron={!isBusy}
      isBusy={isBusy}
      {...props}
    />
  );
}

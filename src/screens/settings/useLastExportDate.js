import { useFormat } from '../../i18n/useFormat';
import { useSelector } from '../../store/StoreContext';
import { toLocalDate } from '../../utils/time';

/** Returns the formatted local date of the last JSON export, or null. */
export function useLastExportDate() {
  const format = useFormat();
  const lastExportedAt = useSelector((state) => state.settings.lastExportedAt);
  return lastExportedAt && format.formatShortDate(toLocalDate(Date.parse(lastExportedAt)));
}

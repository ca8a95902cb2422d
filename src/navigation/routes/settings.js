import { DeleteDataScreen } from '../../screens/settings/DeleteDataScreen';

/** Route name to screen component. Every tab's stack registers these. */
export const settingsRoutes = { DeleteData: DeleteDataScreen };

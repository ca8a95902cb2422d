import { useTranslation } from 'react-i18next';

import { Pill } from './Pill';

/** A readiness `light` (or null) with its word: "Green", or with `isLong` "Green day". */
export function LightPill({ light, isLong = false, style }) {
  const { t } = useTranslation();
  const label = t(`common.${isLong ? 'lightDay' : 'light'}.${light ?? 'none'}`);
  return <Pill tone={light ?? 'neutral'} label={label} style={style} />;
}

import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';

import { AppPressable } from '../../../components/AppPressable';
import { PAIN_APPEARANCE } from '../../../components/painAppearance';
import { useStyles, useTheme } from '../../../theme/ThemeContext';

/** A target centred on `x`, `y` of a BodyFigure. `kind` is undefined for a zone without pain. */
export function ZoneMarker({ zone, kind, x, y, onPress }) {
  const { t } = useTranslation();
  const { colors, tones, minTargetSize } = useTheme();
  const styles = useStyles(createStyles);
  const center = minTargetSize / 2;
  const fill = kind && tones[PAIN_APPEARANCE[kind].tone].fill;

  return (
    <AppPressable
      label={t('checkIn.markerLabel', { zone: t(`common.zone.${zone}`) })}
      aria-selected={Boolean(kind)}
      style={[styles.marker, { left: x - center, top: y - center }]}
      onPress={onPress}
    >
      <Svg aria-hidden width={minTargetSize} height={minTargetSize}>
        {kind && <Circle cx={center} cy={center} r={16} fill={fill} opacity={0.3} />}
        <Circle
          cx={center}
          cy={center}
          r={kind ? 8.5 : 7}
          fill={fill ?? colors.surface}
          stroke={fill ?? colors.actionText}
          strokeWidth={2}
        />
      </Svg>
    </AppPressable>
  );
}

function createStyles() {
  return { marker: { position: 'absolute' } };
}

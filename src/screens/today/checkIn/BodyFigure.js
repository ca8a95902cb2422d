import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { useStyles, useTheme } from '../../../theme/ThemeContext';
import { BODY_VIEWS, FIGURE_HEIGHT, FIGURE_WIDTH, HALF_OUTLINE } from './bodyShapes';
import { ZoneMarker } from './ZoneMarker';

const CENTER_X = FIGURE_WIDTH / 2;
const SIDES = [-1, 1];

/** The 'front' or 'back' `view` of the body, with a tappable marker on each of its zones. */
export function BodyFigure({ view, pains, onToggleZone }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { contours, markers } = BODY_VIEWS[view];
  const getTransform = (side) => `translate(${CENTER_X} 0) scale(${side} 1)`;

  return (
    <View style={styles.figure}>
      <Svg aria-hidden width={FIGURE_WIDTH} height={FIGURE_HEIGHT}>
        {SIDES.map((side) => (
          <Path key={side} d={HALF_OUTLINE} fill={colors.outline} transform={getTransform(side)} />
        ))}
        <G fill="none" stroke={colors.surface} strokeWidth={1.2} strokeLinecap="round">
          {SIDES.map((side) => (
            <Path key={side} d={contours} transform={getTransform(side)} />
          ))}
        </G>
      </Svg>
      {markers.flatMap(({ zone, x, y }) =>
        (x === 0 ? [0] : SIDES).map((side) => (
          <ZoneMarker
            key={`${zone}${side}`}
            zone={zone}
            kind={pains.find((pain) => pain.zone === zone)?.kind}
            x={CENTER_X + side * x}
            y={y}
            onPress={() => onToggleZone(zone)}
          />
        )),
      )}
      <AppText variant="detail" color="textSubtle" align="center">
        {t(`checkIn.view.${view}`)}
      </AppText>
    </View>
  );
}

function createStyles({ spacing }) {
  return { figure: { width: FIGURE_WIDTH, gap: spacing.xs } };
}

import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { getSessionLight } from '../../../store/historySelectors';
import { selectCheckInsById } from '../../../store/selectors';
import { useSelector } from '../../../store/StoreContext';
import { useTheme } from '../../../theme/ThemeContext';
import { groupBy } from '../../../utils/collections';
import { getPointColor } from './getPointColor';

/** Smaller dots have no halo, which would hide the line between them. */
const MIN_HALO_RADIUS = 4;
const HALO_WIDTH = 1.5;

/** A round cap on a very short segment is a dot, so one path draws all the dots of a colour. */
function toDotPath(positions) {
  return positions.map(({ x, y }) => `M${x} ${y}h0.01`).join('');
}

export const ChartSeries = memo(function ChartSeries({ layout }) {
  const theme = useTheme();
  const checkInsById = useSelector(selectCheckInsById);
  const { positions, linePath, areaPath, gapPath, dotRadius } = layout;
  const { actionText: lineColor, surface } = theme.colors;
  const hasHalo = dotRadius >= MIN_HALO_RADIUS;
  const positionsByLight = groupBy(dotRadius > 0 ? positions : [], ({ point }) =>
    getSessionLight(point.session, checkInsById),
  );

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={areaPath} fill={lineColor} fillOpacity={0.12} />
      <Path d={linePath} stroke={lineColor} strokeWidth={hasHalo ? 2.5 : 1.5} />
      {gapPath !== '' && (
        <Path d={gapPath} stroke={lineColor} strokeWidth={1.5} strokeDasharray={[2, 6]} />
      )}
      {hasHalo && (
        <Path
          d={toDotPath(positions)}
          stroke={surface}
          strokeWidth={2 * (dotRadius + HALO_WIDTH)}
        />
      )}
      {[...positionsByLight].map(([light, lightPositions]) => (
        <Path
          key={light}
          d={toDotPath(lightPositions)}
          stroke={getPointColor(light, theme)}
          strokeWidth={2 * dotRadius}
        />
      ))}
    </G>
  );
});

import { Circle, G, Line } from 'react-native-svg';

import { useTheme } from '../../../theme/ThemeContext';
import { useSessionLight } from '../useSessionLight';
import { getPointColor } from './getPointColor';

export function SelectionMarker({ position: { x, y, point }, bounds }) {
  const theme = useTheme();
  const color = getPointColor(useSessionLight(point.session), theme);
  const { outlineStrong, surface } = theme.colors;

  return (
    <G>
      <Line x1={x} x2={x} y1={y} y2={bounds.bottom} stroke={outlineStrong} strokeDasharray="3 3" />
      <Circle cx={x} cy={y} r={11} fill={color} fillOpacity={0.25} />
      <Circle cx={x} cy={y} r={6.5} fill={color} stroke={surface} strokeWidth={2} />
    </G>
  );
}

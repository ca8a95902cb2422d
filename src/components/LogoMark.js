import Svg, { G, Rect } from 'react-native-svg';

import { useTheme } from '../theme/ThemeContext';

const WIDTH = 184;
const HEIGHT = 100;

/** From the centre outwards. `offset` is the distance from the centre to the plate's middle. */
const PLATES = [
  { tone: 'green', offset: 35, width: 17, height: 96 },
  { tone: 'yellow', offset: 55, width: 15, height: 70 },
  { tone: 'red', offset: 73, width: 12, height: 46 },
];

export function LogoMark({ width = WIDTH }) {
  const { colors, tones } = useTheme();

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * HEIGHT) / WIDTH}
      viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
    >
      <Rect x={-WIDTH / 2} y={-5.5} width={WIDTH} height={11} rx={5.5} fill={colors.textSubtle} />
      <G transform="skewX(-8)">
        {PLATES.flatMap((plate) =>
          [-plate.offset, plate.offset].map((centerX) => (
            <Rect
              key={centerX}
              x={centerX - plate.width / 2}
              y={-plate.height / 2}
              width={plate.width}
              height={plate.height}
              rx={6}
              fill={tones[plate.tone].fill}
            />
          )),
        )}
      </G>
    </Svg>
  );
}

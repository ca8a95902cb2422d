import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../theme/ThemeContext';

const FACES = {
  1: { tone: 'red', mouth: 'M14.5 34Q24 22 33.5 34' },
  2: { tone: 'red', mouth: 'M16 32.5Q24 26.5 32 32.5' },
  3: { tone: 'yellow', mouth: 'M16.5 31H31.5' },
  4: { tone: 'green', mouth: 'M15.5 29Q24 36.5 32.5 29' },
  5: { tone: 'green', mouth: 'M15 28H33C32 39 16 39 15 28Z', isOpen: true },
};

/** The drawn face of a `rating` from 1 to 5. It takes its colour when selected. */
export const Face = memo(function Face({ rating, isSelected, size }) {
  const { colors, tones } = useTheme();
  const { tone, mouth, isOpen } = FACES[rating];
  const featureColor = isSelected ? tones[tone].onFill : colors.textSubtle;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={isSelected ? tones[tone].fill : colors.surfaceRaised} />
      <Circle cx={17.5} cy={19} r={2.5} fill={featureColor} />
      <Circle cx={30.5} cy={19} r={2.5} fill={featureColor} />
      <Path
        d={mouth}
        fill={isOpen ? featureColor : 'none'}
        stroke={featureColor}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

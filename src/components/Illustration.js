import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/ThemeContext';

const WIDTH = 200;
const HEIGHT = 160;

const DRAWINGS = {
  routine: RoutineDrawing,
  done: DoneDrawing,
  history: HistoryDrawing,
  search: SearchDrawing,
  import: ImportDrawing,
  error: ErrorDrawing,
};

/** `name` is a key of DRAWINGS. */
export function Illustration({ name, width = WIDTH }) {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * HEIGHT) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Circle cx={100} cy={80} r={78} fill={colors.actionTint} opacity={0.6} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Drawing colors={colors} />
      </G>
    </Svg>
  );
}

function Panel({ colors, ...frame }) {
  return (
    <Rect {...frame} rx={12} fill={colors.surface} stroke={colors.outlineStrong} strokeWidth={2} />
  );
}

function Badge({ x, y, fill, stroke, symbol }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={20} fill={fill} />
      <Path d={symbol} stroke={stroke} strokeWidth={4} />
    </G>
  );
}

function RoutineDrawing({ colors, symbol = 'M-8 0h16M0 -8v16' }) {
  return (
    <>
      <Panel colors={colors} x={54} y={24} width={92} height={116} />
      <Rect x={80} y={16} width={40} height={16} rx={8} fill={colors.actionText} />
      <Circle cx={74} cy={58} r={7} fill={colors.greenFill} />
      <Circle cx={74} cy={84} r={7} fill={colors.yellowFill} />
      <Circle cx={74} cy={110} r={7} fill={colors.redFill} />
      <Path d="M92 58h38M92 84h28M92 110h20" stroke={colors.outline} strokeWidth={8} />
      <Badge x={146} y={124} fill={colors.action} stroke={colors.onAction} symbol={symbol} />
    </>
  );
}

function DoneDrawing({ colors }) {
  return <RoutineDrawing colors={colors} symbol="M-8 1l5 5l11 -11" />;
}

function HistoryDrawing({ colors }) {
  return (
    <>
      <Panel colors={colors} x={32} y={32} width={136} height={96} />
      <Path d="M46 56h108M46 82h108M46 108h108" stroke={colors.outline} strokeWidth={2} />
      <Path d="M52 104l24 -18l24 10l24 -26l24 -16" stroke={colors.actionText} strokeWidth={4} />
      <Circle cx={52} cy={104} r={6} fill={colors.greenFill} />
      <Circle cx={76} cy={86} r={6} fill={colors.yellowFill} />
      <Circle cx={100} cy={96} r={6} fill={colors.redFill} />
      <Circle cx={124} cy={70} r={6} fill={colors.greenFill} />
      <Circle cx={148} cy={54} r={9} fill={colors.greenFill} />
    </>
  );
}

function SearchDrawing({ colors }) {
  return (
    <>
      <Path d="M122 102l28 28" stroke={colors.action} strokeWidth={14} />
      <Circle
        cx={92}
        cy={72}
        r={42}
        fill={colors.surface}
        stroke={colors.actionText}
        strokeWidth={7}
      />
      <Path d="M66 72h52" stroke={colors.outlineStrong} strokeWidth={5} />
      <Path d="M80 59v26M104 59v26M71 65v14M113 65v14" stroke={colors.textSubtle} strokeWidth={7} />
    </>
  );
}

function ImportDrawing({ colors }) {
  return (
    <>
      <Panel colors={colors} x={54} y={22} width={92} height={116} />
      <Path d="M72 46h56" stroke={colors.actionText} strokeWidth={8} />
      <Path
        d="M72 70h14M100 70h28M72 92h14M100 92h28M72 114h14M100 114h12"
        stroke={colors.outline}
        strokeWidth={8}
      />
      <Badge
        x={146}
        y={122}
        fill={colors.action}
        stroke={colors.onAction}
        symbol="M0 -9v17M-8 1l8 8l8 -8"
      />
    </>
  );
}

function ErrorDrawing({ colors }) {
  return (
    <>
      <Path d="M36 126h128" stroke={colors.outline} strokeWidth={4} />
      <G transform="translate(96 88) rotate(-16)">
        <Path d="M-64 0h128" stroke={colors.textSubtle} strokeWidth={7} />
        <Path d="M-38 -22v44" stroke={colors.actionText} strokeWidth={13} />
        <Path d="M-52 -12v24" stroke={colors.action} strokeWidth={11} />
      </G>
      <Path d="M116 117h40" stroke={colors.actionText} strokeWidth={13} />
      <Badge
        x={112}
        y={42}
        fill={colors.yellowFill}
        stroke={colors.onYellow}
        symbol="M0 -9v10M0 9v0.1"
      />
    </>
  );
}

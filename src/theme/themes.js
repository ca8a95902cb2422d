import { DARK_COLORS, LIGHT_COLORS } from './palettes';
import { FONTS, TYPOGRAPHY } from './typography';

const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
const RADIUS = { row: 12, button: 14, card: 16, sheet: 24, pill: 999 };
const MIN_TARGET_SIZE = 44;
const TAB_BAR_HEIGHT = 64;

/** Two texts at opposite ends of a line. The second goes beneath the first when they do not fit. */
const SPLIT_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: SPACING.sm,
};

function freezeDeep(object) {
  Object.values(object)
    .filter((value) => typeof value === 'object')
    .forEach(freezeDeep);
  return Object.freeze(object);
}

/** A tone groups the colours of one meaning: `text` goes on `tint`, and `onFill` on `fill`. */
function createTones(colors) {
  const createTone = (text, tint, fill, onFill) => ({ text, tint, fill, onFill });
  return {
    neutral: createTone(colors.textSubtle, colors.surfaceRaised, colors.textSubtle, colors.surface),
    action: createTone(colors.actionText, colors.actionTint, colors.action, colors.onAction),
    green: createTone(colors.green, colors.greenTint, colors.greenFill, colors.onGreen),
    yellow: createTone(colors.yellow, colors.yellowTint, colors.yellowFill, colors.onYellow),
    red: createTone(colors.red, colors.redTint, colors.redFill, colors.onRed),
  };
}

function createTheme(name, colors) {
  return freezeDeep({
    name,
    isDark: name === 'dark',
    colors,
    tones: createTones(colors),
    spacing: SPACING,
    radius: RADIUS,
    fonts: FONTS,
    typography: TYPOGRAPHY,
    minTargetSize: MIN_TARGET_SIZE,
    splitRow: SPLIT_ROW,
    tabBarHeight: TAB_BAR_HEIGHT,
    floatingShadow: `0px 4px 14px ${colors.shadow}`,
  });
}

export const DARK_THEME = createTheme('dark', DARK_COLORS);
export const LIGHT_THEME = createTheme('light', LIGHT_COLORS);

/** `preference` is `settings.theme`; `systemScheme` is the value of `useColorScheme()`. */
export function resolveTheme(preference, systemScheme) {
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'light' ? LIGHT_THEME : DARK_THEME;
}

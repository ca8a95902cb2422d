import { DARK_THEME, LIGHT_THEME, resolveTheme } from '../../src/theme/themes';

const TEXT_COLORS = ['text', 'textSubtle', 'actionText', 'green', 'yellow', 'red'];
const BACKGROUND_COLORS = ['background', 'surface', 'surfaceRaised'];

/** Relative luminance of #RRGGBB, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([DARK_THEME, LIGHT_THEME])('$name theme', ({ colors, tones }) => {
  test.each(TEXT_COLORS)('%s has a contrast of 4.5 on every background', (name) => {
    const contrasts = BACKGROUND_COLORS.map((key) => getContrast(colors[name], colors[key]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(tones))('text has a contrast of 4.5 on the %s tint', (_, tone) => {
    const textColors = [tone.text, colors.text, colors.textSubtle];
    const contrasts = textColors.map((color) => getContrast(color, tone.tint));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(tones))('a label has a contrast of 4.5 on the %s fill', (_, tone) => {
    expect(getContrast(tone.onFill, tone.fill)).toBeGreaterThanOrEqual(4.5);
  });
});

test.each([
  ['system', 'light', 'light'],
  ['system', 'dark', 'dark'],
  ['dark', 'light', 'dark'],
  ['light', 'dark', 'light'],
])('preference %s on a %s system gives the %s theme', (preference, systemScheme, expectedName) => {
  expect(resolveTheme(preference, systemScheme).name).toBe(expectedName);
});

/** One family per weight: Android ignores a custom font when `fontWeight` is also set. */
export const FONTS = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  extraBoldItalic: 'Barlow_800ExtraBold_Italic',
};

export const MAX_FONT_SCALE = 2;

/** The cap for text in a control of fixed width, such as a stepper. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

function createVariant(fontFamily, fontSize, lineHeight, overrides) {
  return { fontFamily, fontSize, lineHeight, ...overrides };
}

export const TYPOGRAPHY = {
  display: createVariant(FONTS.extraBoldItalic, 48, 58),
  title: createVariant(FONTS.extraBoldItalic, 32, 38),
  cardTitle: createVariant(FONTS.extraBoldItalic, 26, 32),
  number: createVariant(FONTS.bold, 30, 36),
  heading: createVariant(FONTS.bold, 21, 26),
  rowTitle: createVariant(FONTS.bold, 17, 22),
  rowLabel: createVariant(FONTS.semiBold, 17, 22),
  button: createVariant(FONTS.bold, 17, 22, { letterSpacing: 0.6, textTransform: 'uppercase' }),
  lead: createVariant(FONTS.medium, 17, 23),
  body: createVariant(FONTS.medium, 15, 21),
  bodyStrong: createVariant(FONTS.bold, 15, 20),
  detail: createVariant(FONTS.medium, 14, 19),
  detailStrong: createVariant(FONTS.semiBold, 14, 19),
  caption: createVariant(FONTS.medium, 12, 16),
  captionStrong: createVariant(FONTS.bold, 13, 17),
  overline: createVariant(FONTS.bold, 12, 16, { letterSpacing: 1, textTransform: 'uppercase' }),
};

/** The key in `theme.colors` of each tone's text colour, for AppText and Icon. */
export const TONE_TEXT_COLORS = {
  neutral: 'textSubtle',
  action: 'actionText',
  green: 'green',
  yellow: 'yellow',
  red: 'red',
};

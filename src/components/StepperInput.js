import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useStyles } from '../theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

const FONT_SIZES = { large: 28, compact: 21 };
const MIN_FONT_SIZE = 14;
const CAPTION_HEIGHT = 16;
const VERTICAL_PADDING = 16;

/** An upper bound on the mean width of the characters of a number in Barlow Bold, in em. */
const CHARACTER_WIDTH = 0.56;

function getFittedFontSize(text, width, preferredSize) {
  const fittedSize = Math.floor(width / (Math.max(1, text.length) * CHARACTER_WIDTH));
  return Math.max(MIN_FONT_SIZE, Math.min(preferredSize, fittedSize));
}

/** The number of a Stepper, shrunk to fit, with `caption` inside its touch target. */
export function StepperInput({
  value,
  caption,
  size,
  frameWidth,
  sideMargin,
  isInteger = false,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  const fontSize = getFittedFontSize(
    value,
    frameWidth - 2 * sideMargin,
    FONT_SIZES[size] * fontScale,
  );
  const captionHeight = CAPTION_HEIGHT * fontScale;
  const height = FONT_SIZES[size] * fontScale + captionHeight + VERTICAL_PADDING;

  return (
    <View style={{ marginHorizontal: sideMargin }}>
      <AppTextInput
        value={value}
        inputMode={isInteger ? 'numeric' : 'decimal'}
        enterKeyHint="done"
        inputAccessoryViewButtonLabel={t('common.action.done')}
        selectTextOnFocus
        allowFontScaling={false}
        style={[styles.input, { fontSize, height, paddingBottom: caption ? captionHeight : 0 }]}
        {...inputProps}
      />
      {Boolean(caption) && (
        <View style={[styles.caption, { left: -sideMargin, right: -sideMargin }]}>
          <AppText
            variant="caption"
            color="textSubtle"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {caption}
          </AppText>
        </View>
      )}
    </View>
  );
}

function createStyles({ fonts }) {
  return {
    input: { width: '100%', fontFamily: fonts.bold, textAlign: 'center' },
    caption: { position: 'absolute', bottom: 5, pointerEvents: 'none' },
  };
}

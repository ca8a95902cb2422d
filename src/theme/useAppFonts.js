import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { Barlow_800ExtraBold_Italic } from '@expo-google-fonts/barlow/800ExtraBold_Italic';
import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';

import { FONTS } from './typography';

const FONT_SOURCES = {
  [FONTS.medium]: Barlow_500Medium,
  [FONTS.semiBold]: Barlow_600SemiBold,
  [FONTS.bold]: Barlow_700Bold,
  [FONTS.extraBoldItalic]: Barlow_800ExtraBold_Italic,
  Ionicons: ioniconsFont,
};

/** Returns true once loading has ended. After a load error, text uses the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || Boolean(error);
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontFamilies } from './tokens';

const FONT_ASSETS = {
  ...Ionicons.font,
  [fontFamilies.display]: require('../../assets/fonts/Montserrat-Bold.ttf'),
  [fontFamilies.regular]: require('../../assets/fonts/Pretendard-Regular.otf'),
  [fontFamilies.bold]: require('../../assets/fonts/Pretendard-Bold.otf'),
};

/** Returns true once loading has settled. After a load error, text uses the system font. */
export function useFontAssets(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}

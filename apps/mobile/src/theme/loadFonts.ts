import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Montserrat_700Bold_Italic } from '@expo-google-fonts/montserrat/700Bold_Italic';
import { Oxanium_600SemiBold } from '@expo-google-fonts/oxanium/600SemiBold';
import { Oxanium_700Bold } from '@expo-google-fonts/oxanium/700Bold';
import { fontFamilies } from '@freshice/design-tokens';
import { loadAsync } from 'expo-font';
import { iconFont } from '../ui/Icon';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...iconFont,
    [fontFamilies.display]: BebasNeue_400Regular,
    [fontFamilies.semiBold]: Oxanium_600SemiBold,
    [fontFamilies.bold]: Oxanium_700Bold,
    [fontFamilies.score]: Montserrat_700Bold_Italic,
  });
}

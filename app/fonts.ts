// One import per weight, because the package root would bundle all nine.
import Feather from '@expo/vector-icons/Feather';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import type { FontSource } from 'expo-font';

import { fontFamilies } from '@/shared/theme/tokens';

export const FONT_ASSETS: Record<string, FontSource> = {
  ...Feather.font,
  [fontFamilies.regular]: Outfit_400Regular,
  [fontFamilies.medium]: Outfit_500Medium,
  [fontFamilies.semibold]: Outfit_600SemiBold,
  [fontFamilies.bold]: Outfit_700Bold,
};

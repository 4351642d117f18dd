import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';

import barlowMedium from '../../assets/fonts/Barlow_500Medium.ttf';
import barlowSemiBold from '../../assets/fonts/Barlow_600SemiBold.ttf';
import barlowBold from '../../assets/fonts/Barlow_700Bold.ttf';
import barlowSemiCondensedBold from '../../assets/fonts/BarlowSemiCondensed_700Bold.ttf';
import { FONT_FAMILY } from './textStyles';

export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILY.medium]: barlowMedium,
  [FONT_FAMILY.semiBold]: barlowSemiBold,
  [FONT_FAMILY.bold]: barlowBold,
  [FONT_FAMILY.figure]: barlowSemiCondensedBold,
  ...MaterialCommunityIcons.font,
};

import Feather from '@expo/vector-icons/Feather';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

export const FONT_SOURCES = {
  ...Feather.font,
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold
};

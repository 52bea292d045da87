import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const APP_FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

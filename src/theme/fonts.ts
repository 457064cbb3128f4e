import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';

/** The keys are the font family names in tailwind.config.js. */
export const fontSources = {
  DMSans_400Regular,
  DMSans_600SemiBold,
  Fraunces_500Medium,
  ...Ionicons.font,
};

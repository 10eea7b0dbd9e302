import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';

import { fontFamilies } from './theme';

/** The argument of `useFonts`. The package's index would bundle all 18 faces. */
export const FONT_ASSETS = {
  [fontFamilies.regular]: DMSans_400Regular,
  [fontFamilies.medium]: DMSans_500Medium,
  [fontFamilies.bold]: DMSans_700Bold,
};

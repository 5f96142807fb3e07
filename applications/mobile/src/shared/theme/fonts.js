import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Platform } from 'react-native';

export const FONT_FILES = {
  Latin: Poppins_400Regular,
  LatinBold: Poppins_600SemiBold,
  Arabic: IBMPlexSansArabic_400Regular,
  ArabicBold: IBMPlexSansArabic_600SemiBold,
};

// A browser shows the text in its own font while ours are still on their way.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

/** Poppins has no Arabic letters; IBM Plex Sans Arabic has both scripts. */
export const fontFamily = ({ arabic, bold }) => `${arabic ? 'Arabic' : 'Latin'}${bold ? 'Bold' : ''}${FALLBACK}`;

export const TYPE_SCALE = {
  display: { fontSize: 24, lineHeight: 34, bold: true },
  title: { fontSize: 18, lineHeight: 27, bold: true },
  heading: { fontSize: 15, lineHeight: 23, bold: true },
  body: { fontSize: 14, lineHeight: 22 },
  label: { fontSize: 13, lineHeight: 20, bold: true },
  caption: { fontSize: 12, lineHeight: 18 },
  micro: { fontSize: 11, lineHeight: 16 },
};

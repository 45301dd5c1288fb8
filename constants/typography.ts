import { Urbanist_400Regular } from '@expo-google-fonts/urbanist/400Regular';
import { Urbanist_600SemiBold } from '@expo-google-fonts/urbanist/600SemiBold';
import { Urbanist_700Bold } from '@expo-google-fonts/urbanist/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Urbanist_400Regular, Urbanist_600SemiBold, Urbanist_700Bold };

/** Each weight is a font family of its own, so styles set `fontFamily` and never `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Urbanist_400Regular',
  semibold: 'Urbanist_600SemiBold',
  bold: 'Urbanist_700Bold',
};

export const MAX_FONT_SCALE = 1.6;

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  figure: { fontFamily: bold, fontSize: 40, lineHeight: 46 },
  display: { fontFamily: bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 29 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: regular, fontSize: 16 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 22 },
  metadata: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 16 };

export const radii = {
  badge: 8,
  control: 12,
  card: 16,
  largeCard: 20,
  sheet: 28,
  timerCard: 32,
  full: 999,
};

export const sizes = { touchTarget: 44, floatingButton: 56 };

/** The bottom padding that lets a list scroll clear of the floating button and a toast. */
export const LIST_BOTTOM_PADDING = 152;

export const motion = {
  fadeMs: 180,
  longPressMs: 320,
  transitionMs: 240,
  spring: { damping: 28, stiffness: 380, mass: 0.8 },
};

/** Android cannot select a weight within a loaded family, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semibold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
};

/** The largest system text scale for body text, and for text in controls of a fixed size. */
export const maxFontScales = { body: 1.6, fixedControl: 1.15 };

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  screenTitle: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fontFamilies.medium, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 18 },
  metadata: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

import type { TextStyle } from 'react-native';

export const FONT_FAMILY = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const TEXT_PRESETS = {
  countdown: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 56,
    lineHeight: 62,
    fontVariant: ['tabular-nums'],
  },
  countdownSmall: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 40,
    lineHeight: 46,
    fontVariant: ['tabular-nums'],
  },
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26 },
  subtitle: { fontFamily: FONT_FAMILY.semiBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof TEXT_PRESETS;

export const MAX_FONT_SCALE = 2;

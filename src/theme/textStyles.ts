import type { TextStyle } from 'react-native';

export const FONT_FAMILY = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  figure: 'BarlowSemiCondensed_700Bold',
} as const;

function createFigureStyle(fontSize: number): TextStyle {
  return {
    fontFamily: FONT_FAMILY.figure,
    fontSize,
    // iOS clips glyphs when the line is shorter than the font's ascent plus descent.
    lineHeight: Math.round(fontSize * 1.2),
    fontVariant: ['tabular-nums'],
  };
}

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 14, lineHeight: 19 },
  unit: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 19 },
  tab: { fontFamily: FONT_FAMILY.semiBold, fontSize: 13, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  figureXs: createFigureStyle(20),
  figureSm: createFigureStyle(26),
  figureMd: createFigureStyle(32),
  figureLg: createFigureStyle(56),
  figureXl: createFigureStyle(96),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
export type FigureVariant = Extract<TextVariant, `figure${string}`>;

/** Body text at 200%. */
const MAX_SCALED_FONT_SIZE = 32;

/** Text follows the system size up to 200%. Text that is already large grows less, so that it still fits. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize = 0 } = TEXT_STYLES[variant];
  if (fontSize >= 56) return 1;
  if (fontSize >= 26 || variant === 'tab') return 1.3;
  if (variant === 'figureXs') return 1.4;
  return Math.min(2, MAX_SCALED_FONT_SIZE / fontSize);
}

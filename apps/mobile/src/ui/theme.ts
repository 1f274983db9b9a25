import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const lightColors = {
  band: '#0B3157',
  onBand: '#FFFFFF',
  onBandMuted: '#B9D2EC',
  bandEdge: '#0B3157',
  bandRule: '#FFFFFF47',
  background: '#F3F7FB',
  surface: '#FFFFFF',
  text: '#0C2238',
  textMuted: '#48617A',
  rule: '#C5D4E3',
  ruleStrong: '#6C87A3',
  accent: '#0F4C8F',
  onAccent: '#FFFFFF',
  accentSurface: '#E3EEFA',
  pass: '#11683A',
  passSurface: '#E2F4E9',
  caution: '#7F4E00',
  cautionSurface: '#FFF2D4',
  fail: '#B01E1E',
  failSurface: '#FDE9E7',
  pressed: '#6C87A33D',
  scrim: '#030C17CC',
  mediaBackground: '#02080F',
  record: '#F0413A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  band: '#0C2A49',
  bandEdge: '#27466B',
  background: '#07182B',
  surface: '#0D2340',
  text: '#E9F1FA',
  textMuted: '#9FB6CE',
  rule: '#27466B',
  ruleStrong: '#6488B0',
  accent: '#8CC4FF',
  onAccent: '#06203D',
  accentSurface: '#123256',
  pass: '#6FDB9D',
  passSurface: '#0D3326',
  caution: '#FFCB66',
  cautionSurface: '#382B0C',
  fail: '#FF9D94',
  failSurface: '#411618',
};

export type Tone = 'neutral' | 'info' | 'pass' | 'caution' | 'fail';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surface' },
  info: { foreground: 'accent', background: 'accentSurface' },
  pass: { foreground: 'pass', background: 'passSurface' },
  caution: { foreground: 'caution', background: 'cautionSurface' },
  fail: { foreground: 'fail', background: 'failSurface' },
};

export const GUTTER = 16;
export const CORNER_RADIUS = 2;
export const MIN_TARGET_SIZE = 48;
export const DISABLED_OPACITY = 0.45;
export const PRESSED_OPACITY = 0.7;
/** For text in areas that do not scroll, which must leave room for the content at the largest font size. */
export const MAX_FIXED_FONT_SCALE = 1.3;

export const FONT_FAMILIES = {
  regular: 'IBMPlexSans_400Regular',
  semibold: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.semibold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  mono: { fontFamily: FONT_FAMILIES.mono, fontSize: 14, lineHeight: 20 },
  counter: { fontFamily: FONT_FAMILIES.mono, fontSize: 20, lineHeight: 26 },
  label: {
    fontFamily: FONT_FAMILIES.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** For a `TextInput` inside a box that draws the border and the focus state. */
export const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: MIN_TARGET_SIZE,
  padding: 12,
  outlineWidth: 0,
  outlineStyle: 'solid',
  fontFamily: FONT_FAMILIES.regular,
  fontSize: 16,
} satisfies TextStyle;

/** The phone's setting, except below the camera and the gallery, which are always dark. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Builds a style sheet once per color scheme and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles(): Styles {
    return useIsDark() ? darkStyles : lightStyles;
  };
}

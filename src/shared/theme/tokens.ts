import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radii = { tag: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const sizes = {
  touchTarget: 44,
  control: 48,
  mainAction: 56,
  formWidth: 720,
  dialogWidth: 420,
  sidebarWidth: 232,
  railWidth: 76,
} as const;
export const shadows = {
  card: '0 2px 8px rgba(10, 34, 64, 0.06)',
  overlay: '0 8px 24px rgba(10, 34, 64, 0.22)',
} as const;

/** Use these inline: react-native-web rejects `direction` in `StyleSheet.create`. */
export const directions = { ltr: { direction: 'ltr' }, rtl: { direction: 'rtl' } } as const;

const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** Inter has no Arabic letters, and its fallback font would lose the weight. */
export const systemFonts = {
  [fonts.regular]: { fontFamily: 'system-ui', fontWeight: '400' },
  [fonts.medium]: { fontFamily: 'system-ui', fontWeight: '500' },
  [fonts.semibold]: { fontFamily: 'system-ui', fontWeight: '600' },
  [fonts.bold]: { fontFamily: 'system-ui', fontWeight: '700' },
} as const;

/** Titles and counters are large already, and grow less than body text, as the system's do. */
export const MAX_TITLE_FONT_SCALE = 1.4;
/** The sidebar has a fixed width, in which larger labels would break inside words. */
export const MAX_SIDEBAR_FONT_SCALE = 1.3;

export const typography = {
  counter: {
    fontFamily: fonts.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, fontVariant: ['tabular-nums'] },
  tabLabel: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

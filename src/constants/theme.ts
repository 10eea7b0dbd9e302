export const colors = {
  brand: '#0A3D4F',
  brandPressed: '#062A36',
  link: '#1B6B82',
  brandTint: '#E8F4F7',
  brandTintLight: '#F0F7F9',
  brandTintStrong: '#C5DDE5',

  /** A fill under `onAccent` text. It is too light to be text on white. */
  accent: '#00C2A8',
  accentPressed: '#00A38D',
  accentTint: '#E3FAF5',
  accentOnDark: '#5EEAD4',
  onAccent: '#062A36',

  done: '#047857',
  doneTint: '#E3F7EE',
  open: '#92400E',
  openTint: '#FEF3DC',
  openFill: '#D97706',
  critical: '#B91C1C',
  criticalPressed: '#7F1D1D',
  criticalTint: '#FEECEC',

  page: '#FAFAF9',
  card: '#FFFFFF',
  surfaceMuted: '#EFEDEB',
  border: '#E7E5E4',
  borderStrong: '#D6D3D1',
  controlOutline: '#8C857F',
  text: '#1C1917',
  textSecondary: '#6B645F',

  darkPage: '#0B1417',
  darkSurface: '#17252A',
  /** Dark enough to keep `onDark` text readable above a white photo. */
  darkControl: 'rgba(23, 37, 42, 0.78)',
  darkBorder: 'rgba(255, 255, 255, 0.4)',
  onDark: '#FFFFFF',
  onDarkSecondary: '#C5DDE5',

  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Text and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  done: { foreground: 'done', background: 'doneTint' },
  open: { foreground: 'open', background: 'openTint' },
  critical: { foreground: 'critical', background: 'criticalTint' },
  info: { foreground: 'brand', background: 'brandTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const listItemColors = {
  blue: '#2F88FF',
  purple: '#8B5CF6',
  teal: '#0D9488',
  amber: '#F59E0B',
  pink: '#EC4899',
  green: '#16A34A',
  orange: '#EA580C',
  red: '#DC2626',
  brown: '#A16207',
  grey: '#78716C',
} as const;

export const markupColors = {
  red: '#F02B2B',
  yellow: '#FFD60A',
  green: '#22C55E',
  blue: '#2F88FF',
  white: '#FFFFFF',
} as const;

export const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: fontFamilies.medium, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  captionMedium: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { badge: 8, control: 10, card: 14, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  row: 52,
  sheetRow: 56,
  icon: 24,
  rowIcon: 22,
  iconSmall: 20,
  maxContentWidth: 640,
  maxFontScale: 2,
  /** Display text starts large, and a word of it would not fit on a line at `maxFontScale`. */
  maxDisplayFontScale: 1.4,
} as const;

export const shadows = {
  card: { boxShadow: '0px 2px 8px rgba(10, 61, 79, 0.06)' },
  raised: { boxShadow: '0px 4px 12px rgba(10, 61, 79, 0.16)' },
} as const;

/** Centres a block and caps its width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;

/** Colours that are the same in both modes. */
const FIXED_COLORS = {
  brand: '#0B1444',
  brandGlow: '#1A3A9E',
  onBrand: '#F7F9FF',
  onBrandVariant: '#D5DEFA',
  scrim: '#02061A',
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
};

/** Material 3 role names. `primary` is the accent as text, and `primaryFixed` as a fill. */
const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  background: '#F2FAF8',
  surface: '#FFFFFF',
  surfaceVariant: '#E3F2EE',
  onSurface: '#0C2F33',
  onSurfaceVariant: '#48686B',
  outline: '#5F8F88',
  outlineVariant: '#D3E8E2',
  primary: '#06705F',
  primaryContainer: '#D5F6EC',
  primaryFixed: '#22E3C2',
  onPrimaryFixed: '#06282B',
  secondary: '#2A56AE',
  secondaryContainer: '#E6EEFF',
  tertiary: '#825A00',
  tertiaryContainer: '#FFF1C9',
  tertiaryFixed: '#F6C74B',
  error: '#B3264A',
  errorContainer: '#FFE9EE',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorRole = keyof Palette;

const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  background: '#050B2B',
  surface: '#111C44',
  surfaceVariant: '#1B2854',
  onSurface: '#F7F9FF',
  onSurfaceVariant: '#A3B4E4',
  outline: '#6677AE',
  outlineVariant: '#25335F',
  primary: '#1FEBCB',
  primaryContainer: '#0F3B4F',
  primaryFixed: '#1FEBCB',
  onPrimaryFixed: '#050B2B',
  secondary: '#8DB8FF',
  secondaryContainer: '#1A2F72',
  tertiary: '#FFD873',
  tertiaryContainer: '#38332F',
  tertiaryFixed: '#F6C74B',
  error: '#FF8CAD',
  errorContainer: '#451A45',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** A text or icon colour with the tinted background that it is legible on. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  secondary: { foreground: 'secondary', background: 'secondaryContainer' },
  tertiary: { foreground: 'tertiary', background: 'tertiaryContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  accent: { foreground: 'onPrimaryFixed', background: 'primaryFixed' },
  gold: { foreground: 'onPrimaryFixed', background: 'tertiaryFixed' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;

import type { TextStyle } from 'react-native';

export const colors = {
  background: '#1a1a1a',
  card: '#2a2a2a',
  raised: '#333333',
  line: '#444444',
  fieldBorder: '#777777',
  text: '#ffffff',
  secondary: '#cccccc',
  muted: '#aaaaaa',
  /** Labels on filled buttons. */
  onFill: '#1a1a1a',
  accent: '#81b0ff',
  success: '#4caf50',
  warning: '#ff9800',
  danger: '#ff6b6b',
  selection: '#81b0ff66',
  scrim: '#000000b3',
  qrBackground: '#ffffff',
  qrForeground: '#000000',
} as const;

export type ColorName = keyof typeof colors;

/** Each foreground has a contrast of 4.5:1 or more on its background. */
export const tones = {
  neutral: { background: '#3d3d3d', foreground: colors.secondary },
  accent: { background: '#333b4a', foreground: '#8fb9ff' },
  success: { background: '#2d3d2e', foreground: '#74cf78' },
  warning: { background: '#463822', foreground: '#ffa726' },
  danger: { background: '#483232', foreground: '#ff9494' },
} as const;

export type Tone = keyof typeof tones;

export const typography = {
  hero: { fontSize: 48, lineHeight: 56, fontWeight: '700' },
  figure: { fontSize: 34, lineHeight: 42, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  edge: 20,
  xl: 24,
} as const;

export const radii = { control: 8, card: 12, hero: 20, round: 999 } as const;

export const sizes = {
  border: 1,
  touchTarget: 44,
  field: 52,
  button: 56,
  header: 56,
  tabBar: 58,
  wideTab: 86,
  row: 52,
  radio: 22,
  multilineField: 92,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 36,
  iconTile: 40,
  iconTileHero: 72,
  logoSmall: 36,
  logoLarge: 92,
  dot: 6,
  progressBar: 6,
  progressRing: 76,
  chart: 64,
  qrCode: 208,
  thumbnail: 56,
  photoPreview: 260,
  dayChip: 52,
  slotChip: 84,
  minColumn: 128,
  minNarrowColumn: 104,
  skeletonHero: 168,
  skeletonRow: 72,
} as const;

export const opacities = {
  pressed: 0.7,

  dimmed: 0.35,
} as const;

/** The mark, a gold moon on navy, in a 100 × 100 box. The app icons are drawn from it too. */
export const brandMark = {
  skyGradient: ['#263a6b', '#0e1530'],
  moonGradient: ['#ffe6a8', '#e8ad55'],
  outline: { cx: 50, cy: 50, r: 28, strokeWidth: 2 },
  crescentPath: 'M45 22.45A28 28 0 1 0 70.5 69.07A30 30 0 0 1 45 22.45Z',
} as const;

export const colors = {
  background: '#121212',
  card: '#1E1E1E',
  raised: '#2C2C2C',
  divider: '#323232',
  border: 'rgba(255, 255, 255, 0.06)',
  strongBorder: 'rgba(255, 255, 255, 0.15)',
  highlight: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  capsule: 'rgba(38, 38, 38, 0.98)',
  text: '#FFFFFF',
  secondary: '#BDBDBD',
  muted: '#9E9E9E',
  accent: '#22C55E',
  onAccent: '#04210F',
  warning: '#FFC107',
  danger: '#FF6B6B',
  info: '#4FC3F7',
  protein: '#4FC3F7',
  carbs: '#FFC107',
  fat: '#FF8A65',
} as const;

export type ColorName = keyof typeof colors;

/** `fill` is the tone at 16% under its pale `text`; `card` is the background of a tinted card. */
export const tones = {
  neutral: { color: colors.muted, fill: colors.raised, text: '#E0E0E0', card: colors.card },
  accent: { color: colors.accent, fill: 'rgba(34, 197, 94, 0.16)', text: '#C9F7D9', card: '#162016' },
  warning: { color: colors.warning, fill: 'rgba(255, 193, 7, 0.16)', text: '#FFECB3', card: '#201E12' },
  danger: { color: colors.danger, fill: 'rgba(255, 107, 107, 0.16)', text: '#FFD6D6', card: '#201312' },
  info: { color: colors.info, fill: 'rgba(79, 195, 247, 0.16)', text: '#D4F0FD', card: '#121C22' },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 14, card: 16, sheet: 20, capsule: 28, round: 999 } as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  floatingButton: 60,
  capsuleHeight: 68,
  railWidth: 216,
  listPaneWidth: 340,
  formWidth: 440,
  columnWidth: 720,
  pageWidth: 1120,
  wideBreakpoint: 900,
} as const;

export const PDF_COLORS = {
  text: '#121212',
  muted: '#5F6368',
  rule: '#DADCE0',
  paper: '#FFFFFF',
  accent: '#22C55E',
  /** The accent, dark enough for text on white. */
  accentText: '#15803D',
  accentFill: '#E9FAEF',
  neutralFill: '#F3F4F6',
  warningText: '#B45309',
} as const;

export const TEXT_STYLES = {
  title: { font: 'bold', size: 22, color: PDF_COLORS.text },
  heading: { font: 'bold', size: 14, color: PDF_COLORS.accentText },
  figure: { font: 'bold', size: 14, color: PDF_COLORS.text },
  subheading: { font: 'bold', size: 10.5, color: PDF_COLORS.text },
  body: { font: 'regular', size: 9.5, color: PDF_COLORS.text },
  strong: { font: 'bold', size: 9.5, color: PDF_COLORS.text },
  muted: { font: 'regular', size: 9.5, color: PDF_COLORS.muted },
  warning: { font: 'bold', size: 9.5, color: PDF_COLORS.warningText },
  label: { font: 'bold', size: 8, color: PDF_COLORS.text },
  caption: { font: 'regular', size: 8, color: PDF_COLORS.muted },
} as const;

export type TextStyle = keyof typeof TEXT_STYLES;

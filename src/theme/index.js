export const colors = {
  navy: '#233E55',
  gloss: '#5A7082',
  slate: '#5D768B',
  mint: '#EBF7F6',
  amber: '#F5B951',
  page: '#F6F8FA',
  white: '#FFFFFF',
  field: '#ECEFF2',
  line: '#E5E7EB',
  outline: '#C5CCD4',
  text: '#111827',
  secondary: '#5B6472',
  scrim: 'rgba(17, 24, 39, 0.5)',
};

export const tones = {
  good: { text: '#166534', fill: '#DCFCE7' },
  waiting: { text: '#92400E', fill: '#FEF3C7' },
  bad: { text: '#991B1B', fill: '#FEE2E2' },
  neutral: { text: '#1E40AF', fill: '#DBEAFE' },
  quiet: { text: colors.secondary, fill: colors.field },
};

export const chartColors = [
  '#6398D5',
  '#88C152',
  '#F1A938',
  '#F8824A',
  '#566A7D',
  '#8C98A6',
];

// A family for each weight: Android cannot pick a weight within a bundled family.
export const fonts = {
  regular: 'Mulish-Regular',
  semiBold: 'Mulish-SemiBold',
  bold: 'Mulish-Bold',
};

const type = (fontFamily, fontSize, lineHeight, color = colors.text) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const typography = {
  display: type(fonts.bold, 24, 32),
  figure: type(fonts.bold, 18, 24),
  heading: type(fonts.bold, 16, 22),
  input: type(fonts.regular, 16, 22),
  strong: type(fonts.bold, 14, 20),
  body: type(fonts.regular, 14, 20),
  note: type(fonts.regular, 14, 20, colors.secondary),
  tag: type(fonts.bold, 12, 16),
  caption: type(fonts.regular, 12, 16, colors.secondary),
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { control: 8, card: 12, large: 16, round: 999 };
export const size = {
  tile: 36,
  touch: 44,
  button: 48,
  band: 52,
  roundButton: 56,
};

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.12)' },
  raised: { boxShadow: '0 4px 12px rgba(17, 24, 39, 0.28)' },
};

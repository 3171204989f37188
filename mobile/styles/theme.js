const light = {
  page: '#F0FDF4',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  inset: '#F1F5F9',
  selected: '#ECFDF5',
  border: '#E2E8F0',
  outline: '#78909C',
  text: '#171717',
  secondary: '#546E7A',
  brand: '#047857',
  graphic: '#0E9F6E',
  onBrand: '#FFFFFF',
  danger: '#B91C1C',
  warning: '#92400E',
  info: '#1D4ED8',
  skeleton: '#E1E9EE',
};

const dark = {
  page: '#1E1E1E',
  card: '#2D2D2D',
  raised: '#171717',
  inset: '#383838',
  selected: '#163B2F',
  border: '#424242',
  outline: '#8B8B94',
  text: '#E5E5E5',
  secondary: '#B0B0B8',
  brand: '#34D399',
  graphic: '#1DB588',
  onBrand: '#171717',
  danger: '#FCA5A5',
  warning: '#FBBF24',
  info: '#93C5FD',
  skeleton: '#424242',
};

const constant = {
  onHero: '#FFFFFF',
  heroGlass: 'rgba(255, 255, 255, 0.16)',
  heroShade: 'rgba(0, 0, 0, 0.22)',
  lime: '#A3E635',
  amber: '#FFC107',
  onAmber: '#171717',
  scrim: '#000000',
};

const pair = (text, fill) => ({ text, fill });

const lightTones = {
  neutral: pair('#455A64', '#F1F5F9'),
  success: pair('#166534', '#DCFCE7'),
  warning: pair('#92400E', '#FEF3C7'),
  danger: pair('#991B1B', '#FEE2E2'),
  info: pair('#1D4ED8', '#E0F2FE'),
  violet: pair('#6D28D9', '#F3E8FF'),
};

const darkTones = {
  neutral: pair('#D4D4D8', '#424242'),
  success: pair('#86EFAC', '#14532D'),
  warning: pair('#FCD34D', '#5C2E0E'),
  danger: pair('#FECACA', '#7F1D1D'),
  info: pair('#BFDBFE', '#1E3A8A'),
  violet: pair('#DDD6FE', '#4C1D95'),
};

const grades = {
  A: pair('#FFFFFF', '#15803D'),
  B: pair('#171717', '#A3E635'),
  C: pair('#171717', '#FBBF24'),
  NR: pair('#FFFFFF', '#B91C1C'),
};

const font = (fontSize, lineHeight, fontWeight) => ({ fontSize, lineHeight, fontWeight });

const type = {
  figure: font(56, 62, '700'),
  display: font(32, 38, '700'),
  title: font(24, 30, '700'),
  heading: font(20, 26, '700'),
  subheading: font(18, 24, '600'),
  label: font(16, 22, '600'),
  lead: font(16, 24, '400'),
  strong: font(14, 20, '600'),
  body: font(14, 20, '400'),
  tag: font(12, 16, '600'),
  caption: font(12, 16, '400'),
};

export const MAX_TEXT_SCALE = 2;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { sm: 6, md: 12, lg: 18, xl: 24, xxl: 32, pill: 999 };

export const size = { touch: 44, content: 720, wide: 660, tabBar: 68 };

const shadow = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.07)' },
  floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.16)' },
  brand: { boxShadow: '0 4px 12px rgba(4, 120, 87, 0.28)' },
};

const theme = (scheme, colors, tones, hero) => ({
  scheme,
  colors: { ...colors, ...constant },
  tones,
  grades,
  gradients: { hero },
  type,
  space,
  radius,
  size,
  shadow,
});

export const themes = {
  light: theme('light', light, lightTones, ['#047857', '#455A64']),
  dark: theme('dark', dark, darkTones, ['#065F46', '#37474F']),
};

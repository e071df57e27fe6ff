/** The design tokens. Tailwind reads them too, and no other file contains a colour. */
export const COLORS = {
  transparent: 'transparent',
  black: '#000000',
  background: '#0F172A',
  backgroundEnd: '#14281F',
  card: '#1E293B',
  inset: '#273549',
  border: '#334155',
  text: '#F1F5F9',
  secondary: '#E2E8F0',
  muted: '#94A3B8',
  onAccent: '#0F172A',
  primary: '#4CAF66',
  primaryLight: '#6FCF85',
  primarySurface: '#132B1C',
  amber: '#F59E0B',
  amberLight: '#FCD34D',
  sky: '#38BDF8',
  skyLight: '#7DD3FC',
  violet: '#A78BFA',
  violetLight: '#C4B5FD',
  danger: '#F87171',
  dangerSurface: '#3B1414',
};

export const GRADIENTS = {
  background: [COLORS.background, COLORS.backgroundEnd],
  coachCard: ['#161329', '#0B0C16'],
  coachOrb: ['#8B5CF6', '#EC4899'],
};

/** Habits and tags store a key of this palette as their colour. */
export const ACCENTS = {
  green: { base: COLORS.primary, light: COLORS.primaryLight },
  violet: { base: COLORS.violet, light: COLORS.violetLight },
  amber: { base: COLORS.amber, light: COLORS.amberLight },
  sky: { base: COLORS.sky, light: COLORS.skyLight },
  pink: { base: '#F472B6', light: '#F9A8D4' },
  teal: { base: '#2DD4BF', light: '#5EEAD4' },
  coral: { base: '#FB8468', light: '#FDB09E' },
};

export const ACCENT_NAMES = Object.keys(ACCENTS);

export const FONTS = {
  regular: 'RedditSans-Regular',
  medium: 'RedditSans-Medium',
  bold: 'RedditSans-Bold',
};

/** Appends an alpha channel to a #RRGGBB colour. `opacity` is in [0, 1]. */
export function addOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

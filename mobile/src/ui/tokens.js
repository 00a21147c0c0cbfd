const lightColors = {
  primary: '#2748C8',
  primaryTint: '#EEF1FD',
  primaryTintBorder: '#C5CFF6',
  onPrimary: '#FFFFFF',

  gradientStart: '#1C359B',
  gradientEnd: '#2748C8',
  gradientOverlay: '#4A64CE',
  onGradient: '#FFFFFF',
  onGradientMuted: '#DDE3FB',

  background: '#F4F5FA',
  surface: '#FFFFFF',
  border: '#E3E6F0',
  divider: '#EDEFF6',
  fieldBorder: '#CFD4E4',
  paneDivider: '#12172B',
  scrim: 'rgba(18, 23, 43, 0.46)',

  heading: '#12172B',
  body: '#363C52',
  muted: '#5B627A',
  icon: '#868DA5',

  mutedTint: '#EDEFF6',
  success: '#0B6B3C',
  successTint: '#DCF5E7',
  warning: '#8A4B04',
  warningTint: '#FDF0D8',
  error: '#9F262B',
  errorTint: '#FDE4E5',
  pending: '#0A6666',
  pendingTint: '#D6F2F2',
  officialKey: '#75540E',
  officialKeyTint: '#FBF0D5',
  highlight: '#FCE9A8',
  onHighlight: '#12172B',
};

const sepiaColors = {
  ...lightColors,
  primaryTint: '#E9DDC4',
  primaryTintBorder: '#CDB991',
  background: '#EDE0C6',
  surface: '#F4E9D3',
  border: '#DECDA9',
  divider: '#E7D9BB',
  fieldBorder: '#C4AE83',
  paneDivider: '#43341F',
  heading: '#43341F',
  body: '#43341F',
  muted: '#6B5636',
  icon: '#8A7350',
  mutedTint: '#E9DDC4',
};

const darkColors = {
  ...lightColors,
  primary: '#9DB0FF',
  primaryTint: '#252C4A',
  primaryTintBorder: '#3D4878',
  onPrimary: '#12172B',
  background: '#10121B',
  surface: '#171A26',
  border: '#2B3044',
  divider: '#23283A',
  fieldBorder: '#454C68',
  paneDivider: '#454C68',
  scrim: 'rgba(0, 0, 0, 0.62)',
  heading: '#E6E8F2',
  body: '#E6E8F2',
  muted: '#A3A9BF',
  mutedTint: '#23283A',
  success: '#7FD8A8',
  successTint: '#163426',
  warning: '#F3C179',
  warningTint: '#3A2A10',
  error: '#FFA3A7',
  errorTint: '#431D21',
  pending: '#7AD6D6',
  pendingTint: '#123436',
  officialKey: '#EBCB7E',
  officialKeyTint: '#372D14',
};

/** A tone is a colour name that has a matching `${tone}Tint` background. */
export const themes = {
  light: { name: 'light', colors: lightColors, statusBarStyle: 'dark' },
  sepia: { name: 'sepia', colors: sepiaColors, statusBarStyle: 'dark' },
  dark: { name: 'dark', colors: darkColors, statusBarStyle: 'light' },
};

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  greeting: { fontSize: 25, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 21, lineHeight: 27, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  field: { fontSize: 16 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 8, control: 12, card: 18, bar: 22, sheet: 28, header: 30, full: 999 };

export const sizes = { touchTarget: 44, field: 46, option: 52, row: 56 };

export const shadows = {
  resting: '0 3px 12px rgba(18, 23, 43, 0.05)',
  raised: '0 4px 16px rgba(18, 23, 43, 0.08)',
  floating: '0 16px 36px rgba(18, 23, 43, 0.22)',
};

export const durationsMs = { fast: 120, slow: 320, fill: 600 };

export const easingCurve = [0.16, 1, 0.3, 1];

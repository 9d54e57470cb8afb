export const colors = {
  primary: '#B4483C',
  primaryDark: '#96382E',
  primaryTint: '#F6E4E0',
  onPrimary: '#FFFFFF',
  background: '#F6F4F1',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE8E2',
  border: '#E4DFD9',
  borderStrong: '#8F877F',
  text: '#26211D',
  textMuted: '#6B645D',
  danger: '#A3261B',
  dangerTint: '#FBE9E6',
  success: '#2F6444',
  successTint: '#E3F0E6',
  warning: '#74500A',
  warningTint: '#FBF0D9',
  scrim: 'rgba(38, 33, 29, 0.68)',
  backdrop: 'rgba(38, 33, 29, 0.45)',
  viewer: '#161311',
  keptInFront: '#1E88F5',
  removedCurtain: '#B43CF0',
  transparent: 'transparent'
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { small: 8, control: 12, card: 16, sheet: 24, round: 999 };

export const sizes = {
  touchTarget: 44,
  control: 50,
  header: 56,
  iconTiny: 12,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  badge: 24,
  swatchDot: 32,
  roundButton: 52,
  floatingButton: 56,
  thumbnail: 60,
  emblem: 72,
  colorStrip: 80,
  magnifier: 112,
  sideMenu: 272,
  border: 1,
  selectionBorder: 2
};

export const aspectRatios = { banner: 2, hero: 5 / 3, photo: 4 / 3, square: 1 };

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(38, 33, 29, 0.1)' },
  floating: { boxShadow: '0 4px 16px rgba(38, 33, 29, 0.22)' }
};

export const fonts = {
  title: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold'
};

export const typography = {
  display: { fontFamily: fonts.title, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.title, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.regular, fontSize: 10, lineHeight: 14 }
};

/** Limit for text in bars and on pictures, whose containers cannot grow. */
export const COMPACT_FONT_SCALE = 1.3;

export const DEFAULT_BRAND = {
  primaryColor: '#0B5CAD',
  secondaryColor: '#F2A516',
};

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

export const NEUTRAL_COLORS = {
  light: {
    background: '#F1F2F7',
    surface: '#FFFFFF',
    border: '#E0E3EB',
    inputBorder: '#8A93A6',
    text: '#141A24',
    textMuted: '#586274',
    success: '#14703A',
    warning: '#8A5A00',
    error: '#C22B1D',
    inverseSurface: '#2B3342',
    onInverseSurface: '#F2F4F8',
  },
  dark: {
    background: '#0F131A',
    surface: '#1A202B',
    border: '#2B3342',
    inputBorder: '#667187',
    text: '#F2F4F8',
    textMuted: '#A2ACBD',
    success: '#5FD08A',
    warning: '#F3C35C',
    error: '#FF8F85',
    inverseSurface: '#39445A',
    onInverseSurface: '#F2F4F8',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = {
  small: 8,
  input: 12,
  button: 14,
  card: 16,
  sheet: 24,
  round: 999,
};

export const SIZES = { control: 52, touchTarget: 48, header: 56 };

// Each weight is its own family, because Android does not match fontWeight to asset fonts.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const defineTextStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TYPOGRAPHY = {
  figure: defineTextStyle(FONTS.bold, 30, 36),
  pageTitle: defineTextStyle(FONTS.bold, 24, 30),
  sheetTitle: defineTextStyle(FONTS.bold, 20, 26),
  sectionTitle: defineTextStyle(FONTS.bold, 17, 22),
  header: defineTextStyle(FONTS.semiBold, 17, 22),
  rowTitle: defineTextStyle(FONTS.semiBold, 16, 21),
  label: defineTextStyle(FONTS.semiBold, 15, 20),
  value: defineTextStyle(FONTS.medium, 16, 22),
  input: defineTextStyle(FONTS.regular, 16, 22),
  body: defineTextStyle(FONTS.regular, 15, 21),
  captionStrong: defineTextStyle(FONTS.semiBold, 13, 18),
  caption: defineTextStyle(FONTS.regular, 13, 18),
  tag: defineTextStyle(FONTS.semiBold, 12, 16),
};

export const FLOATING_SHADOW = '0px 6px 16px rgba(15, 19, 26, 0.24)';

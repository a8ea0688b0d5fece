import { deriveChartColors } from './chartColors';
import {
  blendColors,
  findReadableShade,
  getContrast,
  getTextColorOn,
} from './contrast';
import {
  BLACK,
  FLOATING_SHADOW,
  FONTS,
  NEUTRAL_COLORS,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
  WHITE,
} from './tokens';

const TINT_OPACITY = 0.12;
// A fill with less contrast than this against the surface does not read as a button.
const MIN_FILL_CONTRAST = { light: 1.25, dark: 1.9 };
const MIN_ACCENT_CONTRAST = { light: 5.5, dark: 7 };

const deriveColors = ({ primaryColor, secondaryColor }, mode) => {
  const neutrals = NEUTRAL_COLORS[mode];
  const { surface, background } = neutrals;
  const getTint = color => blendColors(color, surface, TINT_OPACITY);
  const getFill = color =>
    findReadableShade(color, [surface], MIN_FILL_CONTRAST[mode]);

  const onBrand = getTextColorOn(primaryColor);
  const accent = findReadableShade(
    primaryColor,
    [surface, background],
    MIN_ACCENT_CONTRAST[mode],
  );
  const isBrandPale =
    mode === 'light' &&
    getContrast(primaryColor, surface) < MIN_FILL_CONTRAST.light;
  const primary = isBrandPale ? accent : getFill(primaryColor);
  const secondary = getFill(secondaryColor);

  return {
    ...neutrals,
    // Headers use the organisation's exact colour.
    brand: primaryColor,
    brandGradientEnd: blendColors(
      onBrand === WHITE ? BLACK : WHITE,
      primaryColor,
      0.22,
    ),
    onBrand,
    onBrandMuted: findReadableShade(blendColors(onBrand, primaryColor, 0.85), [
      primaryColor,
    ]),
    // Fills for controls on a surface.
    primary,
    onPrimary: getTextColorOn(primary),
    secondary,
    onSecondary: getTextColorOn(secondary),
    onError: getTextColorOn(neutrals.error),
    // Each tone (accent, success, warning, error, textMuted) is readable on a surface and its tint.
    accent,
    accentTint: getTint(accent),
    successTint: getTint(neutrals.success),
    warningTint: getTint(neutrals.warning),
    errorTint: getTint(neutrals.error),
    textMutedTint: getTint(neutrals.textMuted),
    logoBackground: WHITE,
    onLogoBackground: findReadableShade(primaryColor, [WHITE]),
    backdrop: BLACK,
  };
};

/** `brand` has the organisation's `primaryColor` and `secondaryColor`. `mode` is light or dark. */
export const buildTheme = (brand, mode) => {
  const colors = deriveColors(brand, mode);
  return {
    mode,
    colors,
    chartColors: deriveChartColors(
      [colors.primary, colors.secondary],
      colors.surface,
      mode,
    ),
    statusBarStyle: colors.onBrand === WHITE ? 'light-content' : 'dark-content',
    spacing: SPACING,
    radii: RADII,
    sizes: SIZES,
    fonts: FONTS,
    typography: TYPOGRAPHY,
    floatingShadow: FLOATING_SHADOW,
  };
};

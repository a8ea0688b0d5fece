import { deriveChartColors } from './chartColors';
import { deriveColors } from './deriveColors';
import {
  FLOATING_SHADOW,
  FONTS,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
  WHITE,
} from './tokens';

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

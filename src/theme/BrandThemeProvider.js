import { ThemeContext } from '@rneui/themed';
import { useMemo } from 'react';
import { buildTheme } from './buildTheme';

/**
 * Provides the context directly, because the library's ThemeProvider copies its theme
 * into state in an effect and so paints one frame in the previous brand.
 */
const BrandThemeProvider = ({
  brand: { primaryColor, secondaryColor },
  mode,
  children,
}) => {
  const value = useMemo(
    () => ({ theme: buildTheme({ primaryColor, secondaryColor }, mode) }),
    [primaryColor, secondaryColor, mode],
  );

  return <ThemeContext value={value}>{children}</ThemeContext>;
};

export default BrandThemeProvider;

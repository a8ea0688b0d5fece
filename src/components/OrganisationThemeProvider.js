import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectThemeMode } from '../store/preferencesSlice';
import { selectBrand } from '../store/selectors/branding';
import BrandThemeProvider from '../theme/BrandThemeProvider';
import { DEFAULT_BRAND } from '../theme/tokens';

const OrganisationThemeProvider = ({ children }) => {
  const brand = useSelector(selectBrand) ?? DEFAULT_BRAND;
  const themeMode = useSelector(selectThemeMode);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <BrandThemeProvider
      brand={brand}
      mode={themeMode === 'system' ? systemMode : themeMode}
    >
      {children}
    </BrandThemeProvider>
  );
};

export default OrganisationThemeProvider;

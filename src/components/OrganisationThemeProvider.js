import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOrganisation } from '../store/sessionSlice';
import BrandThemeProvider from '../theme/BrandThemeProvider';
import { DEFAULT_BRAND } from '../theme/tokens';

const OrganisationThemeProvider = ({ children }) => {
  const brand = useSelector(selectOrganisation) ?? DEFAULT_BRAND;
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <BrandThemeProvider brand={brand} mode={mode}>
      {children}
    </BrandThemeProvider>
  );
};

export default OrganisationThemeProvider;

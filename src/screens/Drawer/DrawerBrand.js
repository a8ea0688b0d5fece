import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Column } from '../../components/Layout';
import OrganisationLogo from '../../components/OrganisationLogo';
import Text from '../../components/Text';
import useIsWindowShort from '../../hooks/useIsWindowShort';
import { selectOrganisation } from '../../store/sessionSlice';
import { makeStyles } from '../../theme';
import BrandBar from '../Home/components/BrandBar';

/** On a short phone it is one line, which leaves the height to the menu. */
const DrawerBrand = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const organisation = useSelector(selectOrganisation);
  const isWindowShort = useIsWindowShort();

  return (
    <View style={[styles.brand, { paddingTop: insets.top }]}>
      {isWindowShort ? (
        <BrandBar organisation={organisation} />
      ) : (
        <Column gap="md" padding="lg" align="flex-start">
          <OrganisationLogo organisation={organisation} size={56} />
          <Text
            variant="sheetTitle"
            color="onBrand"
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
          >
            {organisation.name}
          </Text>
        </Column>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  brand: {
    borderBottomWidth: 1,
    borderColor: colors.brandBorder,
    backgroundColor: colors.brand,
  },
}));

export default DrawerBrand;

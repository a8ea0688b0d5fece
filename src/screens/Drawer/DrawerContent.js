import { useDrawerStatus } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Divider from '../../components/Divider';
import { Column } from '../../components/Layout';
import OrganisationLogo from '../../components/OrganisationLogo';
import Text from '../../components/Text';
import { useMenuItems } from '../../hooks/useMenu';
import { ROUTES } from '../../navigation/routes';
import { selectUnsentCount } from '../../store/queueSlice';
import { selectOrganisation } from '../../store/sessionSlice';
import { makeStyles } from '../../theme';
import DrawerItem from './DrawerItem';
import DrawerUser from './DrawerUser';

const DrawerContent = ({ navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const organisation = useSelector(selectOrganisation);
  const unsentCount = useSelector(selectUnsentCount);
  const menuItems = useMenuItems();
  const isOpen = useDrawerStatus() === 'open';

  const fixedItems = [
    {
      route: ROUTES.mySubmissions,
      icon: 'tray-full',
      label: t('mySubmissions.title'),
      count: unsentCount,
    },
    { route: ROUTES.records, icon: 'table-large', label: t('admin.records') },
    { route: ROUTES.settings, icon: 'tune', label: t('settings.title') },
  ];

  const openRoute = route => {
    navigation.closeDrawer();
    navigation.navigate(route);
  };

  const renderItem = ({ route, icon, label, count }) => (
    <DrawerItem
      key={route}
      icon={icon}
      label={label}
      count={count}
      onPress={() => openRoute(route)}
    />
  );

  return (
    <View
      role="navigation"
      aria-hidden={!isOpen}
      style={[styles.drawer, { paddingBottom: insets.bottom }]}
    >
      <View style={[styles.brand, { paddingTop: insets.top }]}>
        <Column gap="md" padding="lg" align="flex-start">
          <OrganisationLogo organisation={organisation} size={56} />
          <Text
            variant="sheetTitle"
            color="onBrand"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {organisation.name}
          </Text>
        </Column>
      </View>
      <ScrollView>
        <Column padding="sm">
          <DrawerItem
            icon="home-outline"
            label={t('home.title')}
            isActive
            onPress={navigation.closeDrawer}
          />
          {menuItems.map(renderItem)}
        </Column>
        <Divider />
        <Column padding="sm">{fixedItems.map(renderItem)}</Column>
      </ScrollView>
      <Divider />
      <DrawerUser onPress={() => openRoute(ROUTES.profile)} />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  drawer: { flex: 1, backgroundColor: colors.surface },
  brand: {
    borderBottomWidth: 1,
    borderColor: colors.brandBorder,
    backgroundColor: colors.brand,
  },
}));

export default DrawerContent;

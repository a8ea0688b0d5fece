import { useDrawerStatus } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Divider from '../../components/Divider';
import { Column } from '../../components/Layout';
import { useMenuItems } from '../../hooks/useMenu';
import { ROUTES } from '../../navigation/routes';
import { selectUnsentCount } from '../../store/queueSlice';
import { makeStyles } from '../../theme';
import DrawerBrand from './DrawerBrand';
import DrawerItem from './DrawerItem';
import DrawerUser from './DrawerUser';

const DrawerContent = ({ navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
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
      <DrawerBrand />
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
}));

export default DrawerContent;

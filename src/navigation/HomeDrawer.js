import { createDrawerNavigator } from '@react-navigation/drawer';
import { useWindowDimensions } from 'react-native';
import DrawerContent from '../screens/Drawer/DrawerContent';
import HomeScreen from '../screens/Home/HomeScreen';
import { ROUTES } from './routes';

const Drawer = createDrawerNavigator();
const MAX_DRAWER_WIDTH = 320;

const renderDrawerContent = ({ navigation }) => (
  <DrawerContent navigation={navigation} />
);

const HomeDrawer = () => {
  const width = Math.min(MAX_DRAWER_WIDTH, useWindowDimensions().width * 0.85);

  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width },
      }}
    >
      <Drawer.Screen name={ROUTES.home} component={HomeScreen} />
    </Drawer.Navigator>
  );
};

export default HomeDrawer;

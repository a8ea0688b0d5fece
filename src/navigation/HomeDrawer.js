import { createDrawerNavigator } from '@react-navigation/drawer';
import { memo, useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import DrawerContent from '../screens/Drawer/DrawerContent';
import HomeScreen from '../screens/Home/HomeScreen';
import { ROUTES } from './routes';

const Drawer = createDrawerNavigator();
const MAX_DRAWER_WIDTH = 320;

/** The drawer starts closed, so its content renders after Home has been painted. */
const DeferredDrawerContent = memo(
  props => useDeferredValue(true, false) && <DrawerContent {...props} />,
);

const renderDrawerContent = ({ navigation }) => (
  <DeferredDrawerContent navigation={navigation} />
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

import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../theme';
import HomeDrawer from './HomeDrawer';
import NotificationObserver from './NotificationObserver';
import PausableStoreProvider from './PausableStoreProvider';
import { ROUTES } from './routes';
import ScreenErrorBoundary from './ScreenErrorBoundary';
import { STACK_SCREENS } from './stackScreens';

const Stack = createStackNavigator();

const FORM_PRELOAD_DELAY_MS = 500;
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const STILL_SCREEN_OPTIONS = { ...SCREEN_OPTIONS, animation: 'none' };

const buildNavigationTheme = ({ mode, colors }) => ({
  ...DefaultTheme,
  dark: mode === 'dark',
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.secondary,
  },
});

const renderScreenLayout = ({ route, navigation, children }) => (
  <ScreenErrorBoundary>
    {route.name === ROUTES.formFill ? (
      children
    ) : (
      <PausableStoreProvider navigation={navigation}>
        {children}
      </PausableStoreProvider>
    )}
  </ScreenErrorBoundary>
);

/** The screens of a signed-in user. */
const AppNavigator = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  // A form is the likeliest next screen, so its modules are evaluated while the user reads Home.
  useEffect(() => {
    const timer = setTimeout(
      STACK_SCREENS[ROUTES.formFill],
      FORM_PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={isMotionReduced ? STILL_SCREEN_OPTIONS : SCREEN_OPTIONS}
      >
        <Stack.Screen name={ROUTES.drawer} component={HomeDrawer} />
        {Object.entries(STACK_SCREENS).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      {isReady && <NotificationObserver navigation={navigationRef} />}
    </NavigationContainer>
  );
};

export default AppNavigator;

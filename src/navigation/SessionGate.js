import { useEffect } from 'react';
import { StatusBar, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ToastHost } from '../components/Toast';
import { selectSessionStatus } from '../store/sessionSlice';
import { clearNotificationsIfSignedOut } from '../sync/notifications/localNotifications';
import {
  selectHasUser,
  startApp,
  startForegroundSync,
  watchConnectivity,
} from '../sync/triggers';
import { makeStyles, useTheme } from '../theme';
import AppNavigator from './AppNavigator';

// While starting, only the neutral background shows: the brand is not known yet.
const SCREEN_GETTERS_BY_STATUS = {
  startFailed: () => require('../screens/SignIn/StartFailedScreen').default,
  signedOut: () => require('../screens/SignIn/SignInScreen').default,
  licenceExpired: () =>
    require('../screens/SignIn/LicenceExpiredScreen').default,
  signedIn: () => AppNavigator,
};

/** Starts the app and its sync, and shows the screens that the session's status allows. */
const SessionGate = () => {
  const styles = useStyles();
  const { statusBarStyle } = useTheme();
  const dispatch = useDispatch();
  const hasUser = useSelector(selectHasUser);
  const status = useSelector(selectSessionStatus);
  const StatusScreen = SCREEN_GETTERS_BY_STATUS[status]?.();

  useEffect(() => {
    dispatch(startApp());
    return dispatch(watchConnectivity());
  }, [dispatch]);

  useEffect(
    () => (hasUser ? dispatch(startForegroundSync()) : undefined),
    [dispatch, hasUser],
  );

  useEffect(() => {
    dispatch(clearNotificationsIfSignedOut());
  }, [dispatch, status]);

  return (
    <View style={styles.root}>
      <StatusBar barStyle={statusBarStyle} />
      {StatusScreen && <StatusScreen />}
      <ToastHost />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));

export default SessionGate;

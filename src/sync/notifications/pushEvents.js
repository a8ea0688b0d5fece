import { AppState } from 'react-native';
import { onlineApi } from '../../store/onlineApi';
import { refreshNow } from '../synchronize';
import { createUserThunk } from '../userScope';

const PUSHED_TAGS = ['Task', 'Report'];

const { invalidateTags } = onlineApi.enhanceEndpoints({
  addTagTypes: PUSHED_TAGS,
}).util;

/** Refreshes on every push event. Returns its stopper. */
export const watchPushEvents = createUserThunk(scope => {
  const { pushChannel } = scope.device;
  const registerChannel = () =>
    pushChannel.register(scope.token, { apiBaseUrl: scope.apiBaseUrl });

  const removeListener = pushChannel.onMessage(() => {
    scope.dispatch(invalidateTags(PUSHED_TAGS));
    scope.dispatch(refreshNow());
  });
  // The system drops a suspended app's connections without telling it.
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      registerChannel();
    }
  });
  registerChannel();

  return () => {
    subscription.remove();
    removeListener();
    pushChannel.unregister();
  };
});

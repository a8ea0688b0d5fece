import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';
import { ROUTES } from './routes';

const isFormOpen = ({ routes, index }) =>
  routes[index].name === ROUTES.formFill;

const createPausableStore = (store, navigation) => {
  let state = store.getState();

  return {
    ...store,
    getState: () => {
      if (!isFormOpen(navigation.getState())) {
        state = store.getState();
      }
      return state;
    },
    subscribe: listener => {
      const unsubscribeFromStore = store.subscribe(listener);
      const removeStateListener = navigation.addListener('state', listener);
      return () => {
        unsubscribeFromStore();
        removeStateListener();
      };
    },
  };
};

/**
 * While a form covers the screen, its selectors keep reading the state from before the form opened.
 * Each autosave would otherwise re-render the screen. Thunks always read the current state.
 */
const PausableStoreProvider = ({ navigation, children }) => {
  const store = useStore();
  const pausableStore = useMemo(
    () => createPausableStore(store, navigation),
    [store, navigation],
  );

  return <Provider store={pausableStore}>{children}</Provider>;
};

export default PausableStoreProvider;

import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls each AppState listener that is still subscribed with `appState`. */
export const emitAppState = appState =>
  act(async () => {
    const { calls, results } = AppState.addEventListener.mock;
    calls
      .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
      .forEach(([, listener]) => listener(appState));
  });

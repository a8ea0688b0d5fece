import { Mutex } from 'async-mutex';
import AppError from '../domain/AppError';

/**
 * Binds work to one user's token and storage. After `close`, requests are aborted,
 * writes are refused, and the scope neither reads nor changes the next user's state.
 */
export const createUserScope = ({
  userId,
  token,
  storage,
  store,
  services,
  onApiError,
}) => {
  const abortController = new AbortController();
  const { signal } = abortController;
  const writeMutex = new Mutex();
  const closeListeners = new Set();
  const instances = new Map();
  let finalState = null;

  const scope = {
    userId,
    token,
    storage,
    signal,
    device: services.device,
    apiBaseUrl: services.apiBaseUrl,
    api: services.createApi({
      token,
      signal,
      onError: error => !signal.aborted && onApiError(scope, error),
    }),

    getState: () => finalState ?? store.getState(),
    dispatch: action => (signal.aborted ? undefined : store.dispatch(action)),

    /** Serialises read-modify-write sequences on storage and Redux. It is not reentrant. */
    runExclusive: operation =>
      writeMutex.runExclusive(() => {
        if (signal.aborted) {
          throw new AppError(
            'signed_out',
            `scope of userId=${userId} is closed`,
          );
        }
        return operation();
      }),

    /** Returns this scope's single result of `createInstance(scope)`. */
    getInstance: createInstance => {
      if (!instances.has(createInstance)) {
        instances.set(createInstance, createInstance(scope));
      }
      return instances.get(createInstance);
    },

    /** `listener` runs before the scope closes and may still write. Returns its remover. */
    addCloseListener: listener => {
      closeListeners.add(listener);
      return () => closeListeners.delete(listener);
    },

    close: async () => {
      await Promise.allSettled([...closeListeners].map(listener => listener()));
      await writeMutex.runExclusive(() => {
        finalState = store.getState();
        abortController.abort();
      });
    },
  };
  return scope;
};

/** Turns `(scope, ...args) => result` into an action creator for the signed-in user. */
export const createUserThunk =
  operation =>
  (...args) =>
  (_dispatch, _getState, services) =>
    operation(services.userScope, ...args);

export const addSignOutListener = createUserThunk((scope, listener) =>
  scope.addCloseListener(listener),
);

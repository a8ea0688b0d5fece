const DEFAULT_FIX = {
  lat: 51.45021,
  lng: -2.59785,
  accuracyMeters: 8,
  isMocked: false,
};

/** Reports nothing until a test calls `emitFix` or `emitServiceDisabled`. */
export const createFakeGeolocation = () => {
  const watchers = new Set();

  return {
    watchPosition: watcher => {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    openServiceSettings: jest.fn(),

    countWatchers: () => watchers.size,
    emitFix: attributes =>
      watchers.forEach(watcher =>
        watcher.onFix({ ...DEFAULT_FIX, timestamp: Date.now(), ...attributes }),
      ),
    emitServiceDisabled: () =>
      watchers.forEach(watcher => watcher.onServiceDisabled()),
  };
};

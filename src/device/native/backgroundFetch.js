import BackgroundFetch from 'react-native-background-fetch';

const CONFIGURATION = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Runs `task` when the system grants background time. Call it at the entry point's top level. */
const registerTask = task => {
  const runTask = async taskId => {
    try {
      await task();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  };

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  // configure rejects when the user has turned background refresh off. Foreground sync remains.
  BackgroundFetch.configure(
    CONFIGURATION,
    runTask,
    BackgroundFetch.finish,
  ).catch(() => {});
};

export default { registerTask };

import { getSimulation, subscribeToSimulation } from './simulation';

const readStatus = () => {
  const { isOffline, isCellular } = getSimulation();
  const isOnline = navigator.onLine && !isOffline;
  return { isOnline, isWifi: isOnline && !isCellular };
};

export default {
  getStatus: async () => readStatus(),
  subscribe: listener => subscribeToSimulation(() => listener(readStatus())),
};

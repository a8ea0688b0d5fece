export const createFakeConnectivity = () => {
  const listeners = new Set();
  let status = { isOnline: true, isWifi: true };

  return {
    getStatus: async () => status,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setStatus: changes => {
      status = { ...status, ...changes };
      listeners.forEach(listener => listener(status));
    },
  };
};

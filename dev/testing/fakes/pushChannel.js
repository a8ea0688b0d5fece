/** `emitMessage` reaches the app only while the channel is registered. */
export const createFakePushChannel = () => {
  const listeners = new Set();
  let isRegistered = false;

  return {
    register: () => {
      isRegistered = true;
    },
    unregister: () => {
      isRegistered = false;
    },
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isRegistered: () => isRegistered,
    emitMessage: () => {
      if (isRegistered) {
        listeners.forEach(listener => listener());
      }
    },
  };
};

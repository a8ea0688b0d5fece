/** `history` lists every notification that was shown, cancelled or not. */
export const createFakeNotifications = () => {
  const history = [];
  const visibleById = new Map();
  const scheduledById = new Map();
  const pendingPresses = [];
  let pressListener = null;

  return {
    history,
    listVisible: () => [...visibleById.values()],
    listScheduled: () => [...scheduledById.values()],
    /** A press before the app is rendered is a cold start. */
    pressNotification: ({ data }) =>
      pressListener ? pressListener(data) : pendingPresses.push(data),

    subscribeToPresses: listener => {
      pressListener = listener;
      pendingPresses.splice(0).forEach(data => listener(data));
      return () => {
        pressListener = null;
      };
    },
    showNotification: async notification => {
      history.push(notification);
      visibleById.set(notification.id, notification);
    },
    scheduleNotification: async notification => {
      if (notification.timestamp <= Date.now()) {
        throw new Error(`timestamp=${notification.timestamp} is in the past`);
      }
      scheduledById.set(notification.id, notification);
    },
    listScheduledIds: async () => [...scheduledById.keys()],
    cancelNotification: async id => {
      visibleById.delete(id);
      scheduledById.delete(id);
    },
    cancelAllNotifications: async () => {
      visibleById.clear();
      scheduledById.clear();
    },
    setBadgeCount: jest.fn(),
  };
};

import './notifications.css';

const BANNER_DURATION_MS = 8000;
// setTimeout overflows beyond this delay, which is about 24 days.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const pressListeners = new Set();
const bannersById = new Map();
const timersById = new Map();

const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

const tray = createElement('section', {
  className: 'notification-tray',
  ariaLabel: 'System notifications',
});
document.body.append(tray);

const cancelNotification = async id => {
  bannersById.get(id)?.remove();
  bannersById.delete(id);
  clearTimeout(timersById.get(id));
  timersById.delete(id);
};

/** Draws a banner over the app, as the phone's system does. */
const showNotification = async ({ id, title, body, data }) => {
  const banner = createElement('button', {
    onclick: () => {
      cancelNotification(id);
      pressListeners.forEach(listener => listener(data));
    },
  });
  banner.append(
    createElement('strong', { textContent: title }),
    createElement('span', { textContent: body }),
  );

  await cancelNotification(id);
  bannersById.set(id, banner);
  tray.prepend(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
};

export default {
  showNotification,
  cancelNotification,
  subscribeToPresses: listener => {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
  scheduleNotification: async notification => {
    const delayMs = notification.timestamp - Date.now();
    timersById.set(
      notification.id,
      setTimeout(
        () => showNotification(notification),
        Math.min(delayMs, MAX_TIMEOUT_MS),
      ),
    );
  },
  listScheduledIds: async () => [...timersById.keys()],
  cancelAllNotifications: () =>
    Promise.all(
      [...bannersById.keys(), ...timersById.keys()].map(cancelNotification),
    ),
  setBadgeCount: async () => {},
};

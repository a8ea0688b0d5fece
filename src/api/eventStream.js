import EventSource from 'react-native-sse';

const RECONNECT_DELAYS_MS = [1000, 2000, 5000, 15000, 30000];
// The server sends an event at least every 30 s. Silence means a connection that died unnoticed.
const IDLE_TIMEOUT_MS = 75000;

/**
 * @typedef {object} PushChannel
 * @property {(token: string, options: { apiBaseUrl: string }) => void} register
 *   Connects, or connects afresh, and stays connected until `unregister`.
 * @property {(listener: () => void) => () => void} onMessage
 *   `listener` runs when the user's data may have changed. Returns its remover.
 * @property {() => void} unregister
 */

/** The jitter spreads out the phones that a server restart disconnects together. */
const getReconnectDelay = failureCount =>
  (RECONNECT_DELAYS_MS[failureCount] ?? RECONNECT_DELAYS_MS.at(-1)) *
  (1 + Math.random() / 2);

/** @returns {PushChannel} */
export const createEventStreamChannel = () => {
  const listeners = new Set();
  let source = null;
  let reconnectTimer = null;
  let failureCount = 0;

  const closeStream = () => {
    clearTimeout(reconnectTimer);
    const closedSource = source;
    source = null;
    closedSource?.removeAllEventListeners();
    // After an error listener returns, the library schedules its own retry. A later close cancels it.
    Promise.resolve().then(() => closedSource?.close());
  };

  const openStream = (token, apiBaseUrl) => {
    const scheduleReconnect = delayMs => {
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(() => openStream(token, apiBaseUrl), delayMs);
    };
    const recordActivity = () => {
      failureCount = 0;
      scheduleReconnect(IDLE_TIMEOUT_MS);
    };

    closeStream();
    // The library reopens a stream that the server ended, but not one that failed to connect.
    source = new EventSource(`${apiBaseUrl}/notifications/stream`, {
      headers: { Authorization: `Bearer ${token}` },
      lineEndingCharacter: '\r\n',
      timeoutBeforeConnection: 0,
    });
    scheduleReconnect(IDLE_TIMEOUT_MS);

    source.addEventListener('heartbeat', recordActivity);
    source.addEventListener('refresh', () => {
      recordActivity();
      listeners.forEach(listener => listener());
    });
    source.addEventListener('error', () => {
      closeStream();
      scheduleReconnect(getReconnectDelay(failureCount));
      failureCount += 1;
    });
  };

  return {
    register: (token, { apiBaseUrl }) => {
      failureCount = 0;
      openStream(token, apiBaseUrl.replace(/\/$/, ''));
    },
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    unregister: closeStream,
  };
};

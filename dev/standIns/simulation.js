// The simulated device's state. It is in localStorage, so the panel and the framed app share it.
const STORAGE_KEY = 'waypost-simulation';

export const getSimulation = () =>
  JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};

export const updateSimulation = changes => {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...getSimulation(), ...changes }),
  );
  // The browser sends the storage event only to other windows.
  window.dispatchEvent(new Event('storage'));
};

export const subscribeToSimulation = listener => {
  const controller = new AbortController();
  for (const eventName of ['storage', 'online', 'offline']) {
    window.addEventListener(eventName, listener, { signal: controller.signal });
  }
  return () => controller.abort();
};

import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 60000;

/** The current time in epoch milliseconds. It re-renders the caller every `intervalMs`. */
const useNow = (intervalMs = DEFAULT_INTERVAL_MS) => {
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const interval = setInterval(
      () => setTickCount(count => count + 1),
      intervalMs,
    );
    return () => clearInterval(interval);
  }, [intervalMs]);

  return Date.now();
};

export default useNow;

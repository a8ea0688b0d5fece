import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

const usePolledList = path => {
  const [items, setItems] = useState([]);

  useEffect(() => {
    // A failed request means that the API is still starting. The next poll retries.
    const loadItems = () =>
      fetch(process.env.API_URL + path)
        .then(response => response.json())
        .then(setItems, () => {});

    loadItems();
    const interval = setInterval(loadItems, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [path]);

  return items;
};

export default usePolledList;

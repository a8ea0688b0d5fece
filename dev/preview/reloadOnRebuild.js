const POLL_INTERVAL_MS = 1000;

// A failed request means that the preview has been stopped.
const fetchBuildId = () =>
  fetch('/build-id', { cache: 'no-store' }).then(
    response => response.text(),
    () => null,
  );

export const reloadOnRebuild = async () => {
  const initialBuildId = await fetchBuildId();

  setInterval(async () => {
    const buildId = await fetchBuildId();
    if (buildId && buildId !== initialBuildId) {
      location.reload();
    }
  }, POLL_INTERVAL_MS);
};

/** Resolves when `promise` does, or after `timeoutMs`. */
export const waitWithTimeout = (promise, timeoutMs) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });

import BasePage from '../pages/BasePage';

const MISSING_RIGHT_RESPONSE = {
  status: 403,
  json: { code: 'missing_right', message: 'simulated', fieldErrors: {} },
};

/** Delays the requests that match `url`. Resolves to the function that passes each to `handleRoute`. */
export const holdRequests = async (page, url, handleRoute) => {
  let releaseRequests;
  const released = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await page.route(url, route => released.then(() => handleRoute(route)));
  return releaseRequests;
};

/** Captures `<name>-skeleton`, `-error`, `-offline` and `-no-permission` of a screen that loads `url`. */
export const captureLoadStates = async ({
  phone,
  captureScreen,
  name,
  url,
  openScreen,
}) => {
  const screen = new BasePage(phone.page);
  const failRequests = await holdRequests(phone.page, url, route =>
    route.abort(),
  );
  await openScreen();
  await captureScreen(`${name}-skeleton`);

  failRequests();
  await screen.getButton('Try again').waitFor();
  await captureScreen(`${name}-error`);

  await phone.goOffline();
  await captureScreen(`${name}-offline`);

  await phone.page.route(url, route => route.fulfill(MISSING_RIGHT_RESPONSE));
  await phone.goOnline();
  await screen.getText('You don’t have access to this').waitFor();
  await captureScreen(`${name}-no-permission`);
  await phone.page.unroute(url);
};

/** Captures `<name>-saving`, and `<name>-saved` once `savedText` shows, for a save that requests `url`. */
export const captureSaveStates = async ({
  phone,
  captureScreen,
  name,
  url,
  startSaving,
  savedText,
}) => {
  const sendRequests = await holdRequests(phone.page, url, route =>
    route.continue(),
  );
  await startSaving();
  await captureScreen(`${name}-saving`);

  sendRequests();
  await phone.page.getByText(savedText).waitFor();
  await captureScreen(`${name}-saved`);
};

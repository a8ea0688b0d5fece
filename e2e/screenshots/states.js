import { requestApi } from '../support/api';

export const LONG_NAME =
  'Quarterly refrigeration and food safety inspection, northern';

/** Keeps the requests that match `urlPattern` pending. Returns the function that sends them. */
export const pauseRequests = async (phone, urlPattern) => {
  let resumeRequests;
  const resumption = new Promise(resolve => {
    resumeRequests = resolve;
  });

  await phone.page.route(urlPattern, async route => {
    await resumption;
    await route.continue();
  });
  return resumeRequests;
};

/** Removes the rights of the tenant's manager, and waits until the open screen says so. */
export const withdrawManagerRights = async ({ phone, tenant }) => {
  const { token } = tenant.admin;

  await requestApi('PATCH', `/groups/${tenant.groupIds.Managers}`, {
    token,
    body: { rights: [] },
  });

  // Reconnecting refreshes the session without waiting for the next interval.
  await phone.goOffline();
  await phone.goOnline();
  await phone.page.getByText('You don’t have access to this').last().waitFor();
};

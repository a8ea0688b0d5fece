import { requestApi } from '../support/api';
import { holdRequests } from './requestStates';

export const LONG_NAME =
  'Quarterly refrigeration and food safety inspection, northern';

/** Keeps the requests that match `urlPattern` pending. Returns the function that sends them. */
export const pauseRequests = (phone, urlPattern) =>
  holdRequests(phone.page, urlPattern, route => route.continue());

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

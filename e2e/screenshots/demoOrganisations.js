import { requestApi } from '../support/api';

/** A session of the first user in `groupName` of the demo organisation `brand`. */
export const createDemoSession = async (brand, groupName) => {
  const logins = await requestApi('GET', '/dev/logins');
  const { email } = logins.find(
    login => login.brand === brand && login.groupName === groupName,
  );
  return requestApi('POST', `/dev/sessions?email=${email}`);
};

/** Gives `tenant` the name, colours and logo of the demo organisation `brand`. */
export const copyDemoBrand = async (brand, tenant) => {
  const { token, organisation } = await createDemoSession(brand, 'Admins');
  const { name, primaryColor, secondaryColor } = organisation;
  const logo = await requestApi('GET', '/organisation/logo', { token });

  await requestApi('PATCH', '/organisation', {
    token: tenant.admin.token,
    body: { name, primaryColor, secondaryColor, logoBase64: logo.pngBase64 },
  });
};

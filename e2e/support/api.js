import { randomUUID } from 'node:crypto';

/** Sends a request to the test server and returns its JSON body. Throws for an error status. */
export const requestApi = async (method, path, { token, body } = {}) => {
  const response = await fetch(process.env.E2E_API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(
      `${method} ${path} returned status=${response.status}: ${text}`,
    );
  }
  return text ? JSON.parse(text) : null;
};

export const listEmails = async recipient =>
  (await requestApi('GET', '/dev/emails')).filter(
    email => email.recipient === recipient,
  );

export const STORE_VISIT_FIELDS = [
  { id: 'store', type: 'text', label: 'Store', required: true },
  { id: 'share', type: 'number', label: 'Share of shelf', min: 0, max: 100 },
];

/** A new organisation. `admin`, `manager` and `fieldUser` each have `id`, `email` and `token`. */
export const createTenant = async () => {
  const tenant = await requestApi('POST', '/dev/organisations');
  const { token } = tenant.admin;
  const publishTemplate = ({ id }) =>
    requestApi('POST', `/templates/${id}/publish`, { token });

  return {
    ...tenant,

    publishTemplate: async attributes => {
      const body = {
        name: 'Store visit',
        fields: STORE_VISIT_FIELDS,
        ...attributes,
      };
      return publishTemplate(
        await requestApi('POST', '/templates', { token, body }),
      );
    },

    publishNextVersion: async (template, changes) => {
      const body = { ...template, ...changes };
      return publishTemplate(
        await requestApi('PUT', `/templates/${template.id}`, { token, body }),
      );
    },

    createSubmission: (user, template, values, attributes) => {
      const now = new Date().toISOString();
      const body = {
        id: randomUUID(),
        revisionId: randomUUID(),
        templateId: template.id,
        templateVersion: template.version,
        values,
        createdAt: now,
        updatedAt: now,
        sentAt: now,
        ...attributes,
      };
      return requestApi('POST', '/submissions', { token: user.token, body });
    },

    listSubmissions: async () =>
      (await requestApi('GET', '/submissions', { token })).items,

    setLicence: status =>
      requestApi(
        'PUT',
        `/dev/organisations/${tenant.id}/licence?status=${status}`,
      ),
  };
};

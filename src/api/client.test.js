import { createApiClient } from './client';

test('rejects a Wi-Fi sign-in page that has status 200', async () => {
  const client = createApiClient({
    baseUrl: 'http://localhost',
    adapter: async config => ({ status: 200, data: '<html></html>', config }),
  });

  const request = client.get('/templates');

  await expect(request).rejects.toMatchObject({ code: 'unexpected_response' });
});

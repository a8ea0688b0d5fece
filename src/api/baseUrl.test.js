import { resolveApiBaseUrl } from './baseUrl';

test('refuses an unencrypted address in a release build', () => {
  const options = {
    configuredUrl: 'http://waypost.example.com',
    isDebugBuild: false,
  };

  expect(() => resolveApiBaseUrl(options)).toThrow('must use https');
});

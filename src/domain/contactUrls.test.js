import { buildEmailUrl, buildPhoneUrl } from './contactUrls';

test.each([
  ['+44 (0)117 496-0123', 'tel:+441174960123'],
  ['0117 496 0123 ext. 12', 'tel:01174960123'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('keeps a query in an e-mail answer out of the message', () => {
  expect(buildEmailUrl('sam@example.com?body=x')).toBe(
    'mailto:sam@example.com%3Fbody%3Dx',
  );
});

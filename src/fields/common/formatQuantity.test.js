import formatQuantity from './formatQuantity';

test.each([
  [123.5, 'GBP', '123.50 GBP'],
  [1.239, 'GBP', '1.239 GBP'],
  [123.5, 'kg', '123.5 kg'],
  [42, '%', '42%'],
])('formats %d with unit %s as %s', (value, unit, expectedText) => {
  expect(formatQuantity(value, { unit })).toBe(expectedText);
});

import { readSourceStrings } from '../../dev/testing/sourceStrings';
import en from './en';

const listKeys = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name
      : listKeys(value, `${prefix}${name}.`),
  );

// A reference also matches its plural and context suffixes, and the keys nested in it.
const buildPattern = reference =>
  new RegExp(
    `^${reference.replaceAll('.', '\\.').replaceAll('*', '.+')}([_.].+)?$`,
  );

const { literals, renderedTexts, translatedKeys } = readSourceStrings();
const keys = listKeys(en);
const patterns = [...new Set(literals)]
  .filter(
    literal =>
      /^\w+\.[\w.*]+$/.test(literal) &&
      (literal.split('.')[0] in en || translatedKeys.includes(literal)),
  )
  .map(buildPattern);

test('has a text for every key that the source uses', () => {
  expect(
    patterns.filter(pattern => !keys.some(key => pattern.test(key))),
  ).toEqual([]);
});

test('has no unused key', () => {
  expect(
    keys.filter(key => !patterns.some(pattern => pattern.test(key))),
  ).toEqual([]);
});

test('renders no text that bypasses i18next', () => {
  expect(renderedTexts).toEqual([]);
});

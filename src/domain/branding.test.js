import { buildOrganisation } from '../../dev/testing/builders';
import {
  buildBrandingDraft,
  getBrandingChanges,
  parseHexColor,
} from './branding';

const SAVED_DRAFT = buildBrandingDraft(buildOrganisation(), {
  pngBase64: 'bG9nbw==',
});

const getChanges = edits =>
  getBrandingChanges(SAVED_DRAFT, { ...SAVED_DRAFT, ...edits });

test.each([
  ['#0f6b57', '#0F6B57'],
  ['0F6b57', '#0F6B57'],
  ['#fA0', '#FFAA00'],
  [' fa0 ', '#FFAA00'],
])('parses the colour %j as %s', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});

test.each(['', '#', '#12', '#1234', '#12345', '#11223344', '##123', 'red'])(
  'rejects the colour %j',
  text => {
    expect(parseHexColor(text)).toBeNull();
  },
);

test('reports only the attributes that changed', () => {
  expect(getChanges({ primaryColor: 'c00' })).toEqual({
    primaryColor: '#CC0000',
  });
});

test('reports no change for another spelling of the saved values', () => {
  expect(
    getChanges({ primaryColor: '0b5cad', name: ' Harbour Retail ' }),
  ).toEqual({});
});

test('reports a removed logo as null', () => {
  expect(getChanges({ logo: null })).toEqual({ logoBase64: null });
});

test('numbers a reordered menu by index', () => {
  const { menu } = getChanges({ menu: [...SAVED_DRAFT.menu].reverse() });

  expect(menu[0]).toMatchObject({ key: 'admin', order: 0 });
  expect(menu[6]).toMatchObject({ key: 'forms', order: 6 });
});

import { buildOrganisation, buildUser } from '../../dev/testing/builders';
import { getPermittedMenuItems } from './rights';

const getMenuKeys = rights =>
  getPermittedMenuItems(buildOrganisation().menu, buildUser({ rights })).map(
    item => item.key,
  );

test('hides the menu items whose right the user lacks', () => {
  expect(getMenuKeys(['fillForms'])).toEqual([
    'forms',
    'tasks',
    'calendar',
    'search',
  ]);
});

test('shows Admin for any one admin right', () => {
  expect(getMenuKeys(['manageApi'])).toContain('admin');
});

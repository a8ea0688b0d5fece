import { screen } from '@testing-library/react-native';
import { pressElement, renderApp } from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';
import { getPermittedSections } from './adminSections';

test.each([
  ['buildForms', ['templates']],
  ['manageBranding', ['branding']],
  ['manageGroups', ['users', 'groups']],
  ['planTasks', ['places']],
  ['manageApi', ['apiKeys']],
  ['erasePersonalData', ['privacy']],
  ['fillForms', []],
])('the right %s permits the links %j', (right, expectedKeys) => {
  const links = getPermittedSections({ rights: [right] }).flatMap(
    section => section.links,
  );

  expect(links.map(link => link.key)).toEqual(expectedKeys);
});

test('shows only the sections that have a permitted link', async () => {
  await renderApp(
    await TestPhone.createSignedIn({ user: { rights: ['manageApi'] } }),
  );

  await pressElement('Admin');

  expect(screen.getByText('API keys')).toBeOnTheScreen();
  expect(screen.queryByText('Your team')).toBeNull();
});

test('counts the published forms', async () => {
  await renderApp(
    await TestPhone.createSignedIn({ user: { rights: ['buildForms'] } }),
  );

  await pressElement('Admin');

  expect(screen.getByText('Live form')).toBeOnTheScreen();
});

test('shows no counts to a user who may not have every form', async () => {
  await renderApp(
    await TestPhone.createSignedIn({ user: { rights: ['manageApi'] } }),
  );

  await pressElement('Admin');

  expect(screen.queryByText(/^Live form/)).toBeNull();
});

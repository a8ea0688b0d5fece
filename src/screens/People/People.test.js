import { screen } from '@testing-library/react-native';
import { throwNetworkError } from '../../../dev/fakeApi';
import { ALL_RIGHTS } from '../../../dev/testing/builders';
import {
  enterText,
  pressElement,
  pressInSheet,
  renderApp,
} from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';

const openAdminScreen = async name => {
  const phone = await TestPhone.createSignedIn({
    user: { rights: ALL_RIGHTS },
  });
  const colleague = phone.addUser({ displayName: 'Tom Becker' });
  phone.api.data.groups.push({
    id: 'field-users',
    orgId: phone.user.orgId,
    name: 'Field users',
    rights: ['fillForms'],
    isDefault: true,
    memberCount: 0,
    memberIds: [],
    exclusiveTemplateNames: ['Store visit'],
  });
  await renderApp(phone);
  await pressElement('Admin');
  await pressElement(name);
  return { phone, colleague };
};

const inviteUser = async email => {
  await pressElement('Invite');
  await enterText('Full name', 'Kofi Mensah');
  await enterText('Work e-mail', email);
  await pressElement('Send invitation');
};

test('lists an invited user in the default group', async () => {
  await openAdminScreen('People');

  await inviteUser('kofi@example.com');

  expect(screen.getByRole('button', { name: 'Kofi Mensah' })).toHaveTextContent(
    /Field users/,
  );
});

test('explains an address that is in use', async () => {
  const { colleague } = await openAdminScreen('People');

  await inviteUser(colleague.email);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Someone already uses this e-mail address.',
  );
});

test('keeps the input when the invitation cannot be sent', async () => {
  const { phone } = await openAdminScreen('People');
  phone.api.interceptRequests('POST /users', throwNetworkError);

  await inviteUser('kofi@example.com');

  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('kofi@example.com')).toBeOnTheScreen();
});

test('keeps a concurrent change to another attribute of a user', async () => {
  const { colleague } = await openAdminScreen('People');
  await pressElement('Tom Becker');
  colleague.phone = '07700 900123';

  await enterText('Full name', 'Thomas Becker');
  await pressElement('Save');

  expect(colleague).toMatchObject({
    displayName: 'Thomas Becker',
    phone: '07700 900123',
  });
});

test('describes every right of the API', async () => {
  await openAdminScreen('Groups and rights');

  await pressElement('New group');

  expect(screen.getAllByRole('checkbox')).toHaveLength(ALL_RIGHTS.length);
  expect(screen.queryByText(/^people\./)).toBeNull();
});

test('lists a group with the right that was added to it', async () => {
  await openAdminScreen('Groups and rights');
  await pressElement('Field users');

  await pressElement('Plan tasks', 'checkbox');
  await pressElement('Save');

  expect(screen.getByRole('button', { name: 'Field users' })).toHaveTextContent(
    /Plan tasks/,
  );
});

test('removes a deleted group from the list', async () => {
  await openAdminScreen('Groups and rights');
  await pressElement('New group');
  await enterText('Group name', 'North region');
  await pressElement('Create group');
  await pressElement('North region');

  await pressElement('Delete group');
  await pressInSheet('Delete group');

  expect(screen.queryByText('North region')).toBeNull();
});

test('names the template that prevents deleting a group', async () => {
  await openAdminScreen('Groups and rights');

  await pressElement('Field users');

  expect(screen.getByText(/can fill in Store visit/)).toBeOnTheScreen();
  expect(screen.queryByText('Delete group')).toBeNull();
});

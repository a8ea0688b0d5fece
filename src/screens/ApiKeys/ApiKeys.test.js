import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressElement,
  renderApp,
} from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';

const openEditor = async () => {
  const phone = await TestPhone.createSignedIn({
    user: { rights: ['manageApi', 'planTasks'] },
  });
  await renderApp(phone);
  await pressElement('Admin');
  await pressElement('API keys');
  await pressElement('New key');
  return phone;
};

const createApiKey = async () => {
  await enterText('Key name', 'Scheduler');
  await pressElement('Plan tasks', 'checkbox');
  await pressElement('Create key');
};

test('offers only the rights that the user has', async () => {
  await openEditor();

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Plan tasks/);
});

test('keeps the secret out of the store', async () => {
  const phone = await openEditor();

  await createApiKey();

  expect(screen.getByText(/^wpk_/)).toBeOnTheScreen();
  expect(JSON.stringify(phone.store.getState())).not.toContain('wpk_');
});

test('asks before leaving a key that was not copied', async () => {
  await openEditor();
  await createApiKey();

  await pressElement('Done');

  expect(screen.getByText('Leave without copying?')).toBeOnTheScreen();
});

test('lists a revoked key as revoked', async () => {
  await openEditor();
  await createApiKey();
  await pressElement('Copy key');
  await pressElement('Done');
  await pressElement('Scheduler');

  await pressElement('Revoke key');
  await pressElement('Revoke key');

  expect(screen.getByRole('button', { name: 'Scheduler' })).toHaveTextContent(
    /Revoked/,
  );
});

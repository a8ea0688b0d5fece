import SearchPage from './pages/SearchPage';
import { expect, test } from './support/fixtures';

test('acceptance 9: Search needs a connection when the phone is offline', async ({
  phone,
  tenant,
}) => {
  const home = await phone.signIn(tenant.fieldUser);
  await phone.goOffline();

  const search = await SearchPage.open(home);

  await expect(search.getText('Search needs a connection')).toBeVisible();
});

test('highlights matches regardless of case and accents, and opens the record', async ({
  phone,
  tenant,
}) => {
  const template = await tenant.publishTemplate();
  await tenant.createSubmission(tenant.fieldUser, template, {
    store: 'Café Łódź',
    share: 42,
  });
  await tenant.createSubmission(tenant.fieldUser, template, {
    store: 'Café Porto',
  });
  const search = await SearchPage.open(await phone.signIn(tenant.manager));

  await search.enterQuery('LODZ cafe');
  await expect(search.getHighlights()).toHaveText(['Café', 'Łódź']);
  await search.getRow('Café Łódź').click();

  await expect(search.getText('42')).toBeVisible();
});

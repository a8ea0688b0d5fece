import BrandingPage from './pages/BrandingPage';
import { requestApi } from './support/api';
import { expect, test } from './support/fixtures';
import { createLogoFile, TEXT_FILE, WHITE_WORDMARK } from './support/logos';

const RED = 'rgb(204, 0, 0)';
const DEFAULT_BLUE = 'rgb(11, 92, 173)';
const DARK_BACKGROUND = 'rgb(15, 19, 26)';

const getOrganisation = ({ admin: { token } }) =>
  requestApi('GET', '/organisation', { token });

const updateOrganisation = ({ admin: { token } }, body) =>
  requestApi('PATCH', '/organisation', { token, body });

const getLogo = page => page.getByTestId('organisation-logo').first();

const listFillColors = page =>
  page.$$eval('div', elements =>
    elements.map(element => getComputedStyle(element).backgroundColor),
  );

/** Runs in the page. Collects every fill that the document has from its start. */
const recordFillColors = () => {
  window.fillColors = new Set();
  new MutationObserver(() =>
    document
      .querySelectorAll('div')
      .forEach(element =>
        window.fillColors.add(getComputedStyle(element).backgroundColor),
      ),
  ).observe(document, { subtree: true, childList: true, attributes: true });
};

test("a field user's app follows the admin's brand, then starts offline in it", async ({
  tenant,
  phone,
  openPhone,
}) => {
  test.slow();
  const home = await phone.signIn(tenant.fieldUser);
  const adminPhone = await openPhone();
  const branding = await BrandingPage.open(
    await adminPhone.signIn(tenant.admin),
  );

  await branding.pickLogo(
    'gallery',
    await createLogoFile(adminPhone.page, WHITE_WORDMARK),
  );
  await branding.getColorInput('Primary colour').fill('c00');
  await branding.getInput('Organisation name').fill('Orbit');
  await branding.openTab('Menu');
  await branding.renameMenuItem('Forms', 'Job sheets');
  await branding.chooseMenuAction('Search', 'Hide');
  await branding.saveChanges();

  await phone.goOffline();
  await phone.goOnline();
  await expect(home.getButton('Job sheets')).toBeVisible();

  await phone.goOffline();
  await phone.restartApp();
  await expect(
    phone.page.getByRole('heading', { name: 'Orbit' }),
  ).toBeVisible();
  await expect(getLogo(phone.page)).toBeVisible();
  await expect(home.getButton('Search')).toBeHidden();
  expect(await listFillColors(phone.page)).toContain(RED);
  await home.openDrawerItem('Job sheets');
  await expect(
    phone.page.getByRole('heading', { name: 'Job sheets' }),
  ).toBeVisible();
});

test('no frame of a restart has the default colours', async ({
  tenant,
  phone,
}) => {
  await updateOrganisation(tenant, { primaryColor: 'c00' });
  await phone.signIn(tenant.fieldUser);
  await phone.page.addInitScript(recordFillColors);

  await phone.restartApp();

  const fillColors = await phone.page.evaluate(() => [...window.fillColors]);
  expect(fillColors).toContain(RED);
  expect(fillColors).not.toContain(DEFAULT_BLUE);
});

test('a returning user signs in on a branded screen', async ({
  tenant,
  phone,
}) => {
  const { buffer } = await createLogoFile(phone.page);
  await updateOrganisation(tenant, {
    name: 'Orbit',
    primaryColor: 'c00',
    logoBase64: buffer.toString('base64'),
  });
  const home = await phone.signIn(tenant.fieldUser);
  await home.waitUntilSynced();

  await home.signOut();

  await expect(home.getButton('Send code')).toHaveCSS('background-color', RED);
  await expect(home.getText('Orbit')).toBeVisible();
  await expect(getLogo(phone.page)).toBeVisible();
});

test('a file that is not a picture gets an error, and the logo stays', async ({
  tenant,
  phone,
}) => {
  const branding = await BrandingPage.open(await phone.signIn(tenant.admin));
  await branding.pickLogo('files', await createLogoFile(phone.page));

  await branding.pickLogo('files', TEXT_FILE);

  await expect(phone.page.getByRole('alert')).toContainText('isn’t a picture');
  await expect(getLogo(branding.getRow(/^Logo/))).toBeVisible();
});

test('an admin reorders the menu and changes an icon', async ({
  tenant,
  phone,
}) => {
  const branding = await BrandingPage.open(await phone.signIn(tenant.admin));
  await branding.openTab('Menu');

  await branding.changeMenuIcon('Calendar', 'truck');
  await branding.dragMenuItem('Calendar', 'Forms');
  await branding.saveChanges();

  const { menu } = await getOrganisation(tenant);
  expect(menu[0]).toMatchObject({ key: 'calendar', icon: 'truck' });
});

test('an admin resets a changed menu', async ({ tenant, phone }) => {
  const { menu: defaultMenu } = await getOrganisation(tenant);
  const [forms, ...otherItems] = defaultMenu;
  await updateOrganisation(tenant, {
    menu: [{ ...forms, label: 'Job sheets', order: 9 }, ...otherItems],
  });
  const branding = await BrandingPage.open(await phone.signIn(tenant.admin));
  await branding.openTab('Menu');

  await branding.getButton('Reset the menu').click();
  await branding.saveChanges();

  await expect(branding.getButton('Reorder Forms')).toBeVisible();
  expect((await getOrganisation(tenant)).menu).toEqual(defaultMenu);
});

test('Admin cannot be hidden', async ({ tenant, phone }) => {
  const branding = await BrandingPage.open(await phone.signIn(tenant.admin));
  await branding.openTab('Menu');

  await branding.getRow(/^Admin/).click();

  await expect(branding.sheet).toContainText('Rename');
  await expect(branding.sheet).not.toContainText('Hide');
});

test('the picker sets a colour', async ({ tenant, phone }) => {
  const branding = await BrandingPage.open(await phone.signIn(tenant.admin));

  await branding.getButton('Primary colour, open the picker').click();
  await branding.sheet.getByLabel('Hue').click({ delay: 200 });
  await branding.chooseInSheet('Use this colour');

  await expect(branding.getColorInput('Primary colour')).toHaveValue(
    /^#(?!0B5CAD)[0-9A-F]{6}$/,
  );
});

test('leaving asks, and discarding saves nothing', async ({
  tenant,
  phone,
}) => {
  const branding = await BrandingPage.open(await phone.signIn(tenant.admin));
  await branding.selectOption('Primary colour', 'Red');

  await branding.goBack();
  await branding.chooseInSheet('Discard');

  await expect(branding.getRow('Branding and menus')).toBeVisible();
  expect((await getOrganisation(tenant)).primaryColor).toBe('#0B5CAD');
});

test('the dark setting overrides the system and survives a restart', async ({
  tenant,
  phone,
}) => {
  const home = await phone.signIn(tenant.fieldUser);
  await home.openDrawerItem('Settings');
  const darkOption = phone.page.getByRole('radio', { name: 'Dark' });

  await darkOption.click();
  await expect(darkOption).toBeChecked();
  await phone.restartApp();

  expect(await listFillColors(phone.page)).toContain(DARK_BACKGROUND);
});

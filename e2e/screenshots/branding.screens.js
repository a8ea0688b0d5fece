import { DEFAULT_BRAND } from '../../src/theme/tokens';
import BrandingPage from '../pages/BrandingPage';
import { requestApi, STORE_VISIT_FIELDS } from '../support/api';
import { createLogoFile, TEXT_FILE, WHITE_WORDMARK } from '../support/logos';
import { test } from './fixtures';

const SAMPLE_BRANDS = {
  navy: {
    name: 'Orbit',
    primaryColor: '14284B',
    secondaryColor: '2AB3BF',
    logo: WHITE_WORDMARK,
  },
  red: {
    name: 'Redline Couriers',
    primaryColor: 'C8102E',
    logo: { width: 400, height: 900 },
  },
  yellow: {
    name: 'Northern Counties Construction and Civil Engineering Company',
    primaryColor: 'FFD400',
    secondaryColor: '000',
  },
  white: {
    name: 'Halo Clinics',
    primaryColor: 'FFF',
    secondaryColor: 'DC3545',
    logo: { color: '#DC3545' },
  },
  black: {
    name: 'Onyx',
    primaryColor: '000',
    logo: { ...WHITE_WORDMARK, color: '#000000', text: 'Onyx' },
  },
};

test('branding editor', async ({ phone, signInAs, captureScreen }) => {
  test.slow();
  const home = await signInAs('Admins');
  await home.getButton('Open menu').click();
  await captureScreen('drawer-admin');
  await phone.page
    .getByRole('navigation')
    .getByRole('button', { name: 'Admin' })
    .click();
  await captureScreen('admin');

  await home.getRow('Branding and menus').click();
  const branding = new BrandingPage(phone.page);
  await branding.getRow(/^Logo/).waitFor();
  await captureScreen('branding-look');

  await branding.pickLogo(
    'files',
    await createLogoFile(phone.page, WHITE_WORDMARK),
  );
  await branding.selectOption('Primary colour', 'Purple');
  await branding.selectOption('Preview mode', 'Dark');
  await captureScreen('branding-look-changed');

  await branding.getButton('Primary colour, open the picker').click();
  await captureScreen('branding-color-picker');
  await branding.closeSheet();

  await branding.pickLogo('files', TEXT_FILE);
  await branding.getColorInput('Secondary colour').fill('12345');
  await branding.getColorInput('Secondary colour').blur();
  await phone.page
    .getByRole('radiogroup', { name: 'Secondary colour' })
    .scrollIntoViewIfNeeded();
  await captureScreen('branding-look-errors');
  await branding.getRow(/^Time zone/).click();
  await captureScreen('branding-time-zone');
  await branding.closeSheet();

  await branding.openTab('Menu');
  await branding.chooseMenuAction('Search', 'Hide');
  await branding.chooseMenuAction('Dashboards', 'Rename');
  await branding.getInput('Name').fill('Insights');
  await captureScreen('branding-menu-rename');
  await branding.chooseInSheet('Done');
  await captureScreen('branding-menu');

  await branding.chooseMenuAction('Insights', 'Change icon');
  await branding.getInput('Search icons').hover();
  await captureScreen('branding-menu-icons');
});

test('branding appearance setting', async ({
  phone,
  signInAs,
  captureScreen,
}) => {
  const home = await signInAs('Field users');
  await home.openDrawerItem('Settings');
  await phone.page.getByRole('radio', { name: 'Dark' }).click();
  await captureScreen('settings-appearance');
});

for (const [key, { logo, ...attributes }] of Object.entries(SAMPLE_BRANDS)) {
  test(`sample brand ${key}`, async ({ phone, tenant, captureScreen }) => {
    const logoFile = logo && (await createLogoFile(phone.page, logo));
    await requestApi('PATCH', '/organisation', {
      token: tenant.admin.token,
      body: {
        ...DEFAULT_BRAND,
        ...attributes,
        logoBase64: logoFile?.buffer.toString('base64') ?? null,
      },
    });
    await tenant.publishTemplate({
      fields: [
        {
          id: 'promotion',
          type: 'yesNo',
          label: 'Is the promotion on display?',
        },
        ...STORE_VISIT_FIELDS,
      ],
    });

    const home = await phone.signIn(tenant.manager);
    await home.waitUntilSynced();
    await captureScreen(`brand-${key}-home`);

    await home.startForm('Store visit');
    await phone.page.getByRole('radio', { name: 'Yes' }).click();
    await home.getInput('Store').fill('Quayside Market');
    await captureScreen(`brand-${key}-form-fill`);

    await phone.restartApp();
    await home.signOut();
    await captureScreen(`brand-${key}-sign-in`);
  });
}

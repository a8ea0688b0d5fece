import { screen } from '@testing-library/react-native';
import { throwNetworkError } from '../../../dev/fakeApi';
import { pressElement, renderApp } from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';

const openFormList = async phone => {
  await phone.signIn(phone.user);
  await renderApp(phone);
  await pressElement('Forms');
};

test.each([
  [['fillForms'], 'No forms yet'],
  [['fillForms', 'buildForms'], 'Build your first form'],
])(
  'shows a user with %j the empty state "%s"',
  async (rights, expectedTitle) => {
    const phone = await TestPhone.create({ user: { rights } });
    phone.api.data.templates = [];

    await openFormList(phone);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('loads the forms on retry after a failed first download', async () => {
  const phone = await TestPhone.create();
  const removeInterceptor = phone.api.interceptRequests(
    'GET /templates',
    throwNetworkError,
  );
  await openFormList(phone);
  removeInterceptor();

  await pressElement('Try again');

  expect(screen.getByText('Store visit')).toBeOnTheScreen();
});

import TestPhone from '../../dev/testing/TestPhone';
import { savePreferences, watchThemeMode } from './preferencesSlice';

test('reports each change of the theme mode once', async () => {
  const phone = await TestPhone.create();
  const onChange = jest.fn();
  watchThemeMode(phone.store, onChange);

  await phone.dispatch(savePreferences({ themeMode: 'dark' }));
  await phone.dispatch(savePreferences({ lastEmail: 'ana@example.com' }));
  await phone.dispatch(savePreferences({ themeMode: 'system' }));

  expect(onChange.mock.calls).toEqual([['dark'], ['system']]);
});

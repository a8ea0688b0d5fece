import { screen } from '@testing-library/react-native';

const LARGE_LIBRARIES = [
  'd3-scale',
  'libphonenumber-js',
  'react-native-calendars',
  'react-native-sortables',
  'react-native-zoom-toolkit',
  'reanimated-color-picker',
];

test('reaches Home without evaluating the large libraries of other screens', async () => {
  const evaluatedLibraries = [];
  for (const name of LARGE_LIBRARIES) {
    jest.doMock(name, () => {
      evaluatedLibraries.push(name);
      return jest.requireActual(name);
    });
  }
  const { renderApp } = require('../../dev/testing/renderApp');
  const TestPhone = require('../../dev/testing/TestPhone').default;

  await renderApp(await TestPhone.createSignedIn());

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  expect(evaluatedLibraries).toEqual([]);
});

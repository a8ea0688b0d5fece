import { screen } from '@testing-library/react-native';
import { buildField } from '../../dev/testing/builders';
import { openForm } from '../../dev/testing/openForm';
import { enterText, pressElement } from '../../dev/testing/renderApp';
import { FIELD_TYPES } from '../fields/registry';

let inputSpy;

beforeEach(async () => {
  inputSpy = jest.spyOn(FIELD_TYPES.text, 'Input');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openForm([buildField('store', 'text')]);

  inputSpy.mockImplementation(() => {
    throw new Error('simulated render error');
  });
  await enterText('store', 'Mill Lane');
});

afterEach(() => jest.restoreAllMocks());

test('goes back from a screen that failed to render', async () => {
  await pressElement('Back');

  expect(screen.getByRole('heading', { name: 'Forms' })).toBeOnTheScreen();
});

test('renders the screen again on Try again', async () => {
  inputSpy.mockRestore();

  await pressElement('Try again');

  expect(screen.getByLabelText('store')).toBeOnTheScreen();
});

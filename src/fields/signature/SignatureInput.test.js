import { act, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildField } from '../../../dev/testing/builders';
import { getDraftValues, openForm } from '../../../dev/testing/openForm';
import { enterText, pressElement } from '../../../dev/testing/renderApp';

const LINE_POINTS = [
  { x: 20, y: 80 },
  { x: 60, y: 40 },
  { x: 140, y: 90 },
];

const drawStroke = points =>
  act(() => fireGestureHandler(getByGestureTestId('drawing'), points));

const openPadWithName = async () => {
  const phone = await openForm([buildField('approval', 'signature')]);
  await pressElement('Tap to sign');
  await enterText('Name of the person signing', 'Sam Doe');
  return phone;
};

test('stores a signature with the name of its signer', async () => {
  const phone = await openPadWithName();
  drawStroke(LINE_POINTS);

  await pressElement('Save signature');

  expect(getDraftValues(phone).approval).toMatchObject([
    { signerName: 'Sam Doe', contentType: 'image/png' },
  ]);
});

test('does not accept a single tap as a signature', async () => {
  await openPadWithName();

  drawStroke([{ x: 20, y: 80 }]);

  expect(screen.getByRole('button', { name: 'Clear' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Save signature' })).toBeDisabled();
});

test('asks before it discards a typed name', async () => {
  await openPadWithName();

  await pressElement('Close');

  expect(screen.getByText('Discard this signature?')).toBeOnTheScreen();
});

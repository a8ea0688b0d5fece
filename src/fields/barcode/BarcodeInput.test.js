import { act, screen } from '@testing-library/react-native';
import { buildField } from '../../../dev/testing/builders';
import { getDraftValues, openForm } from '../../../dev/testing/openForm';
import {
  enterText,
  pressElement,
  settleApp,
} from '../../../dev/testing/renderApp';

const FIELDS = [buildField('code', 'barcode')];

const scanCodes = async (phone, texts) => {
  await pressElement('Scan');
  act(() => texts.forEach(phone.device.scanner.emitScan));
  await settleApp();
};

test('keeps only the first of several scans', async () => {
  const phone = await openForm(FIELDS);

  await scanCodes(phone, ['00123', '99999']);

  expect(getDraftValues(phone)).toEqual({ code: '00123' });
});

test('removes unstorable characters from a scanned code', async () => {
  const phone = await openForm(FIELDS);

  await scanCodes(phone, ['AB\u0000\u000bC\ud83d']);

  expect(getDraftValues(phone)).toEqual({ code: 'ABC' });
});

test('accepts a typed code when the camera is denied', async () => {
  const phone = await openForm(FIELDS);
  phone.device.permissions.statuses.camera = 'denied';
  await pressElement('Scan');

  await enterText('code', '00123');
  await settleApp();

  expect(screen.getByText('Allow camera in settings')).toBeOnTheScreen();
  expect(getDraftValues(phone)).toEqual({ code: '00123' });
});

test('keeps scanning after a code that has no storable character', async () => {
  const phone = await openForm(FIELDS);

  await scanCodes(phone, ['\u0000 ', '00123']);

  expect(getDraftValues(phone)).toEqual({ code: '00123' });
});

import { buildField } from '../../../dev/testing/builders';
import { getDraftValues, openForm } from '../../../dev/testing/openForm';
import { pressElement } from '../../../dev/testing/renderApp';

const FIELDS = [buildField('papers', 'file')];

test('opens an attached file under its own name', async () => {
  const phone = await openForm(FIELDS);
  await pressElement('Attach a file');

  await pressElement('Open Delivery note.pdf');

  expect(phone.device.sharing.openFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/^file:.*\.pdf$/),
    fileName: 'Delivery note.pdf',
    contentType: 'application/pdf',
  });
});

test('creates no draft when the picker is cancelled', async () => {
  const phone = await openForm(FIELDS);
  phone.device.documentPicker.pickDocuments.mockResolvedValueOnce([]);

  await pressElement('Attach a file');

  expect(getDraftValues(phone)).toBeUndefined();
});

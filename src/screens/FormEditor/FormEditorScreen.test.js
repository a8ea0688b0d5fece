import { screen } from '@testing-library/react-native';
import { throwNetworkError } from '../../../dev/fakeApi';
import { buildErrorResponse } from '../../../dev/fakeApi/responses';
import { buildField } from '../../../dev/testing/builders';
import {
  createBuilderPhone,
  openEditor,
  openTemplateList,
} from '../../../dev/testing/formEditor';
import {
  enterText,
  pressElement,
  settleApp,
} from '../../../dev/testing/renderApp';

const editField = async (label, inputLabel, text) => {
  await pressElement(label);
  await enterText(inputLabel, text);
  await pressElement('Done');
};

const renameShareField = () => editField('Share of shelf', 'Label', 'Facings');

const getSavedLabels = phone =>
  (phone.api.data.templates[0].fields ?? phone.version.fields).map(
    field => field.label,
  );

const saveAsOtherAdmin = (phone, changes) =>
  Object.assign(phone.api.data.templates[0], changes, {
    updatedAt: '2099-01-01T00:00:00.000Z',
  });

const createConflict = async () => {
  const phone = await openEditor();
  await renameShareField();
  saveAsOtherAdmin(phone, { fields: phone.version.fields.slice(0, 1) });
  await pressElement('Save draft');
  return phone;
};

test('opens unsaved work offline after a restart', async () => {
  const phone = await openEditor();
  await renameShareField();
  screen.unmount();

  await phone.setOnline(false);
  await phone.restartApp();
  await openTemplateList(phone);
  await pressElement('Store visit');

  expect(screen.getByText('Facings')).toBeOnTheScreen();
});

test('asks before leaving when the changes could not be stored', async () => {
  const phone = await openEditor();
  phone.device.storage.isFull = true;
  await renameShareField();

  await pressElement('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('does not overwrite another admin’s save without asking', async () => {
  const phone = await createConflict();

  expect(screen.getByText('Someone else changed this form')).toBeOnTheScreen();
  expect(getSavedLabels(phone)).toEqual(['Store']);
});

test('overwrites another admin’s save on request', async () => {
  const phone = await createConflict();

  await pressElement('Replace theirs with mine');

  expect(getSavedLabels(phone)).toEqual(['Store', 'Facings']);
});

test('reports no conflict when a save is repeated after a lost response', async () => {
  const phone = await openEditor();
  await renameShareField();
  const removeInterceptor = phone.api.interceptRequests(
    'PUT /templates',
    respondNormally => {
      respondNormally();
      throwNetworkError();
    },
  );
  await pressElement('Save draft');
  removeInterceptor();

  await pressElement('Save draft');

  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
});

test('names the problem at its field when min is above max', async () => {
  await openEditor();

  await editField('Share of shelf', 'Minimum', '150');

  expect(
    screen.getByRole('button', { name: 'Share of shelf' }),
  ).toHaveTextContent(/The minimum must be below the maximum/);
});

test('does not save a limit that is not a number', async () => {
  const phone = await openEditor();
  await editField('Share of shelf', 'Maximum', '10o');

  await pressElement('Save draft');

  expect(screen.getByText('1 field needs fixing')).toBeOnTheScreen();
  expect(phone.api.countRequests('PUT /templates')).toBe(0);
});

test('lists a problem that only the server finds', async () => {
  const phone = await openEditor();
  await renameShareField();
  phone.api.interceptRequests('POST /templates', () =>
    buildErrorResponse(422, 'template_invalid', { share: 'type_changed' }),
  );
  await pressElement('Publish');

  await pressElement('Publish version 2');

  expect(screen.getByText('1 field needs fixing')).toBeOnTheScreen();
});

test('summarises the changes before publishing', async () => {
  await openEditor();
  await editField('Share of shelf', 'Maximum', '80');

  await pressElement('Publish');

  expect(screen.getByText('Changed: limits')).toBeOnTheScreen();
});

test.each([
  [null, /^Earlier answers to “Store” will also be hidden .* details\.$/],
  [365, /Those older than 1 year will be erased for good\.$/],
])(
  'warns before a published field becomes personal with retentionDays=%s',
  async (retentionDays, expectedText) => {
    const phone = await createBuilderPhone();
    saveAsOtherAdmin(phone, { retentionDays });
    await openTemplateList(phone);
    await pressElement('Store visit');
    await pressElement(/^Store/);
    await pressElement('Personal detail', 'switch');
    await pressElement('Done');

    await pressElement('Publish');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('restores a deleted field with Undo', async () => {
  await openEditor();
  await pressElement('Share of shelf');
  await pressElement('More actions');
  await pressElement('Delete');
  expect(screen.queryByText('Share of shelf')).toBeNull();

  await pressElement('Undo');

  expect(screen.getByText('Published as version 1')).toBeOnTheScreen();
});

test('gives a published field a new id so that it can join a repeat', async () => {
  const phone = await openEditor({
    fields: [buildField('parts', 'section'), buildField('quantity', 'number')],
  });
  await pressElement('parts');
  await pressElement('Repeat this section', 'switch');
  await pressElement('Done');
  await pressElement('quantity');

  await pressElement('Make it a new field');
  await pressElement('Publish');
  await pressElement('Publish version 2');

  expect(phone.api.data.templateVersions[1].fields[1].id).not.toBe('quantity');
});

test('asks before shortening the retention of a published form', async () => {
  await openEditor();
  await pressElement('Settings', 'tab');
  await pressElement(/^Erase personal details/);

  await pressElement('After 30 days', 'radio');

  expect(screen.getByText('Erase personal details sooner?')).toBeOnTheScreen();
});

test('moves an archived form under Archived', async () => {
  await openTemplateList(await createBuilderPhone());
  await pressElement('Actions for Store visit');
  await pressElement('Archive');

  await pressElement('Archive');

  expect(screen.getByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
});

test('restores an archived form from the editor', async () => {
  const phone = await createBuilderPhone();
  saveAsOtherAdmin(phone, { status: 'archived' });
  await openTemplateList(phone);
  await pressElement('Store visit');

  await pressElement('Restore');

  expect(screen.getByText('Published as version 1')).toBeOnTheScreen();
});

test('deletes a duplicate that was never published', async () => {
  const phone = await openEditor();
  await pressElement('More actions');
  await pressElement('Duplicate');
  await pressElement('Create form');
  await settleApp();
  await pressElement('More actions');
  await pressElement('Delete form');

  await pressElement('Delete');

  expect(phone.api.data.templates.map(({ name }) => name)).toEqual([
    'Store visit',
  ]);
  expect(
    screen.getByRole('heading', { name: 'Form editor' }),
  ).toBeOnTheScreen();
});

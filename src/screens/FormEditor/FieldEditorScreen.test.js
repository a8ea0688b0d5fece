import { screen } from '@testing-library/react-native';
import { buildField } from '../../../dev/testing/builders';
import { openEditor } from '../../../dev/testing/formEditor';
import { enterText, pressElement } from '../../../dev/testing/renderApp';

const SECTION_FIELDS = [
  buildField('doors', 'section'),
  buildField('gap', 'decimal'),
  buildField('brakes', 'section'),
  buildField('wear', 'number'),
];

const chooseFieldAction = async (label, action) => {
  await pressElement(label);
  await pressElement('More actions');
  await pressElement(action);
};

/** Resolves to the fields that the server received. */
const finishAndSave = async phone => {
  await pressElement('Done');
  await pressElement('Save draft');
  return phone.api.data.templates[0].fields;
};

test('moves a section with its fields', async () => {
  const phone = await openEditor({ fields: SECTION_FIELDS });
  await chooseFieldAction('brakes', 'Move');

  await pressElement('Start of the form', 'radio');

  const fields = await finishAndSave(phone);
  expect(fields.map(({ id }) => id)).toEqual([
    'brakes',
    'wear',
    'doors',
    'gap',
  ]);
});

test('adds a field at the end of a section', async () => {
  const phone = await openEditor({ fields: SECTION_FIELDS });
  await chooseFieldAction('doors', 'Add a field to this section');

  await pressElement('Photo');
  await pressElement('Camera only', 'switch');

  const fields = await finishAndSave(phone);
  expect(fields[2]).toMatchObject({ type: 'photo', isCameraOnly: true });
});

test('offers no type change for a published field', async () => {
  await openEditor();

  await pressElement('Share of shelf');

  expect(
    screen.getByText('A published field keeps its type'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Change')).toBeNull();
});

test('changes the type of a duplicate and keeps its limits', async () => {
  const phone = await openEditor();
  await chooseFieldAction('Share of shelf', 'Duplicate');

  await pressElement('Change');
  await pressElement('Decimal');

  const fields = await finishAndSave(phone);
  expect(fields.slice(1)).toMatchObject([
    { type: 'number', label: 'Share of shelf' },
    { type: 'decimal', label: 'Share of shelf (copy)', min: 0, max: 100 },
  ]);
});

test('stores the value of a numeric rule as a number', async () => {
  const phone = await openEditor({ fields: SECTION_FIELDS });
  await pressElement('brakes');
  await pressElement('Add a rule');

  await pressElement('Comparison, is');
  await pressElement('is more than', 'radio');
  await enterText('Answer', '0,8');

  const fields = await finishAndSave(phone);
  expect(fields[2].visibilityCondition.rules).toEqual([
    { fieldId: 'gap', operator: 'greaterThan', value: 0.8 },
  ]);
});

test('edits a formula at its cursor', async () => {
  const total = buildField('total', 'calculated', {
    formula: '{gap} + {wear}',
  });
  const phone = await openEditor({ fields: [...SECTION_FIELDS, total] });
  await pressElement('total');

  await pressElement('Move left');
  await pressElement('Backspace');
  await pressElement('÷');

  const fields = await finishAndSave(phone);
  expect(fields.at(-1).formula).toBe('{gap}/{wear}');
});

test('keeps the id of an option that is found and renamed in a list of 2,000', async () => {
  const options = Array.from({ length: 2000 }, (_, index) => ({
    id: `o${index + 1}`,
    label: `Shop ${index + 1}`,
    score: null,
  }));
  const phone = await openEditor({
    fields: [buildField('shop', 'singleChoice', { options })],
  });
  await pressElement('shop');

  await enterText('Search options', '2000');
  await enterText('Option 2000', 'Quayside');

  const [field] = await finishAndSave(phone);
  expect(field.options.at(-1)).toMatchObject({
    id: 'o2000',
    label: 'Quayside',
  });
});

test('restores the scores with Undo after scoring is switched off', async () => {
  const options = [{ id: 'pass', label: 'Pass', score: 2 }];
  await openEditor({
    fields: [buildField('exits', 'singleChoice', { options })],
  });
  await pressElement('exits');
  await pressElement('Score this question', 'switch');

  await pressElement('Undo');

  expect(screen.getByLabelText('Points for option 1')).toHaveDisplayValue('2');
});

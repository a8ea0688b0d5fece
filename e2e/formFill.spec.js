import { expect, test } from './support/fixtures';

const buildOptions = count =>
  Array.from({ length: count }, (_, index) => ({
    id: `o${index + 1}`,
    label: `Café ${index + 1}`,
  }));

const openForm = async ({ phone, tenant }, fields) => {
  await tenant.publishTemplate(fields && { fields });
  const home = await phone.signIn(tenant.fieldUser);
  return home.startForm('Store visit');
};

const expectStoredValues = (tenant, values) =>
  expect
    .poll(async () => (await tenant.listSubmissions())[0]?.values)
    .toEqual(values);

test('acceptance 2: a number out of range is refused and not queued', async ({
  phone,
  tenant,
}) => {
  const form = await openForm({ phone, tenant });
  await form.fillAnswers({ Store: 'Quayside Market', 'Share of shelf': '150' });

  await form.pressSubmit();

  await expect(form.getText('Enter a number from 0 to 100')).toBeVisible();
  const submissions = await form.saveDraft();
  await expect(submissions.getTab('Queued')).toHaveText('Queued');
  expect(await tenant.listSubmissions()).toEqual([]);
});

test('acceptance 10: a deleted draft disappears and leaves no server record', async ({
  phone,
  tenant,
}) => {
  const form = await openForm({ phone, tenant });
  await form.fillAnswers({ Store: 'Quayside Market' });
  const submissions = await form.saveDraft();

  await submissions.deleteDraft('Quayside Market');

  await expect(submissions.getText('No drafts')).toBeVisible();
  expect(await tenant.listSubmissions()).toEqual([]);
});

test('raw input is autosaved and offered after a restart', async ({
  phone,
  tenant,
}) => {
  const form = await openForm({ phone, tenant });
  await form.fillAnswers({
    Store: 'Quayside Market',
    'Share of shelf': '1,2,3',
  });
  await form.waitUntilSaved();

  const home = await phone.restartApp();
  await home.continueDraft();

  await expect(form.getInput('Store')).toHaveValue('Quayside Market');
  await expect(form.getInput('Share of shelf')).toHaveValue('1,2,3');
});

test('Submit jumps to the first error in an earlier section', async ({
  phone,
  tenant,
}) => {
  const optionalFields = Array.from({ length: 40 }, (_, index) => ({
    id: `q${index}`,
    type: 'text',
    label: `Question ${index}`,
  }));
  const form = await openForm({ phone, tenant }, [
    ...optionalFields,
    { id: 'store', type: 'text', label: 'Store', required: true },
    { id: 'end', type: 'section', label: 'Summary' },
    { id: 'notes', type: 'longText', label: 'Notes' },
  ]);
  await form.goToSection('Summary');

  await form.pressSubmit();

  await expect(form.getText('This needs an answer')).toBeInViewport();
});

test('choice inputs of every length store option ids', async ({
  phone,
  tenant,
}) => {
  const form = await openForm({ phone, tenant }, [
    {
      id: 'inline',
      type: 'singleChoice',
      label: 'Inline',
      options: buildOptions(3),
    },
    {
      id: 'picked',
      type: 'singleChoice',
      label: 'Picked',
      options: buildOptions(8),
    },
    {
      id: 'searched',
      type: 'singleChoice',
      label: 'Searched',
      options: buildOptions(500),
    },
    {
      id: 'several',
      type: 'multiChoice',
      label: 'Several',
      options: buildOptions(2),
    },
  ]);

  await form.chooseOption('inline', 'Café 2');
  await form.getQuestion('picked').getByRole('combobox').selectOption('Café 7');
  await form.getQuestion('searched').getByRole('button').click();
  await form.getInput('Search').fill('cafe 456');
  await form.sheet.getByRole('radio').click();
  await form.chooseOption('several', 'Café 1');
  await form.submitForm();

  await expectStoredValues(tenant, {
    inline: 'o2',
    picked: 'o7',
    searched: 'o456',
    several: ['o1'],
  });
});

test('a formula follows a rating and a slider', async ({ phone, tenant }) => {
  const form = await openForm({ phone, tenant }, [
    { id: 'stars', type: 'rating', label: 'Tidiness' },
    { id: 'level', type: 'slider', label: 'Level', min: 0, max: 1, step: 0.1 },
    {
      id: 'total',
      type: 'calculated',
      label: 'Total',
      formula: '{stars} + {level}',
      unit: 'points',
    },
  ]);

  await form.chooseOption('stars', '4 stars');
  await form.getQuestion('level').getByRole('slider').click();

  await expect(form.getQuestion('total')).toContainText('4.5 points');
});

test('removing a row of a resumed draft keeps the answers of the other rows', async ({
  phone,
  tenant,
}) => {
  const form = await openForm({ phone, tenant }, [
    { id: 'parts', type: 'section', label: 'Parts', isRepeating: true },
    { id: 'part', type: 'text', label: 'Part' },
    { id: 'count', type: 'number', label: 'Count' },
  ]);
  await form.getButton('Add an entry').click();
  await form.fillAnswers({ Part: 'Rope', Count: '3' });
  await form.getButton('Add another').click();
  await form
    .getQuestion('parts.1.values.part')
    .getByRole('textbox')
    .fill('Brake');
  await form.waitUntilSaved();
  await (await phone.restartApp()).continueDraft();

  await form.getButton('Remove entry 1').click();
  await form.chooseInSheet('Remove');
  await expect(form.getText('Entry 2')).toBeHidden();
  await form.submitForm();

  await expectStoredValues(tenant, {
    parts: [{ rowId: expect.any(String), values: { part: 'Brake' } }],
  });
});

test('a date and time entered in Auckland read the same in Los Angeles', async ({
  openPhone,
  tenant,
}) => {
  const phone = await openPhone({ timezoneId: 'Pacific/Auckland' });
  const form = await openForm({ phone, tenant }, [
    { id: 'day', type: 'date', label: 'Day' },
    { id: 'arrival', type: 'time', label: 'Arrival' },
  ]);
  await form.pickDate('day', '2027-03-01');
  await form.pickDate('arrival', '06:00');
  await form.submitForm();
  await expectStoredValues(tenant, { day: '2027-03-01', arrival: '06:00' });

  const otherPhone = await openPhone({ timezoneId: 'America/Los_Angeles' });
  const submissions = await (
    await otherPhone.signIn(tenant.fieldUser)
  ).openMySubmissions('Synced');
  const detail = await submissions.openSubmission('Store visit');

  await expect(detail.getAnswer('day')).toContainText('1 Mar 2027');
  await expect(detail.getAnswer('arrival')).toContainText('06:00');
});

test('the overview opens a started section at its first unanswered question', async ({
  phone,
  tenant,
}) => {
  const fields = Array.from({ length: 20 }, (_, index) => ({
    id: `check${index}`,
    type: 'yesNo',
    label: `Check ${index}`,
  }));
  const form = await openForm({ phone, tenant }, [
    ...fields,
    { id: 'end', type: 'section', label: 'Summary' },
    { id: 'notes', type: 'text', label: 'Notes' },
  ]);
  for (const { id } of fields.slice(0, 8)) {
    await form.chooseOption(id, 'Yes');
  }
  await form.goToNextSection();

  await form.goToSection('Details');

  await expect(form.getQuestion('check8')).toBeInViewport();
});

import editorTexts from '../src/i18n/en/formEditor.json';
import TemplateListPage from './pages/TemplateListPage';
import { requestApi } from './support/api';
import { expect, test } from './support/fixtures';
import { LONG_AUDIT_FIELDS } from './support/longAudit';
import { buildScoredAudit, submitScoredAudit } from './support/scoredAudit';

const PRESET_NAMES = [
  'Store visit',
  'Service report',
  'Site safety audit',
  'Vehicle check',
  'Proof of delivery',
  'Incident report',
];

const openTemplateList = async ({ phone, tenant }) =>
  TemplateListPage.open(await phone.signIn(tenant.admin));

const openPublishedForm = async ({ phone, tenant }) => {
  const template = await tenant.publishTemplate();
  const templates = await openTemplateList({ phone, tenant });
  return { template, editor: await templates.openForm(template.name) };
};

const fetchTemplate = (tenant, { id }) =>
  requestApi('GET', `/templates/${id}`, { token: tenant.admin.token });

const getLabels = template => template.fields.map(field => field.label);

test('acceptance 1: a published form appears in Form list as version 1', async ({
  phone,
  tenant,
}) => {
  const home = await phone.signIn(tenant.admin);
  await home.openMenuItem('Forms');
  await expect(home.getText('Build your first form')).toBeVisible();
  const editor = await new TemplateListPage(phone.page).createForm(
    'Shelf check',
  );
  await editor.addField('Text', 'Store', { switches: ['Required'] });
  await editor.addField('Number', 'Share of shelf', {
    inputs: { Minimum: '0', Maximum: '100' },
  });

  await editor.publishVersion(1);

  await expect(
    editor.getFieldRow('Store').getByLabel('required'),
  ).toBeVisible();
  await expect(editor.getText('Number, 0 to 100')).toBeVisible();
  await editor.goBack();
  await expect(
    home.getButton('Shelf check 2 questions, version 1'),
  ).toBeVisible();
});

test('acceptance 12: a record keeps its version 1 fields after version 2 is published', async ({
  phone,
  tenant,
}) => {
  const { template, editor } = await openPublishedForm({ phone, tenant });
  await tenant.createSubmission(tenant.admin, template, {
    store: 'Quayside Market',
    share: 40,
  });
  await editor.addField('Long text', 'Notes', { switches: ['Required'] });

  await editor.publishVersion(2);

  const home = await phone.restartApp();
  const submissions = await home.openMySubmissions('Synced');
  const detail = await submissions.openSubmission('Quayside Market');
  await expect(detail.getText('Store visit, version 1')).toBeVisible();
  await expect(detail.getAnswer('share')).toContainText('40');
  await expect(detail.getText('Notes')).toBeHidden();
});

test('a field user submits a scored audit with a condition and a repeat', async ({
  phone,
  openPhone,
  tenant,
}) => {
  const templates = await openTemplateList({ phone, tenant });
  const editor = await templates.createForm('Fire audit');
  await buildScoredAudit(editor);
  await editor.publishVersion(1);
  const home = await (await openPhone()).signIn(tenant.fieldUser);
  const form = await home.startForm('Fire audit');
  await expect(form.getText('Partly')).toBeVisible();
  await expect(form.getInput('Obstruction')).toBeHidden();

  const submissions = await submitScoredAudit(form);

  await expect(submissions.getSyncedRow('Pallets')).toBeVisible();
  const [submission] = await tenant.listSubmissions();
  expect(submission.score).toBe(50);
  expect(Object.values(submission.values)).toEqual(
    expect.arrayContaining(['Pallets', 200]),
  );
});

test('every starter publishes unchanged', async ({ phone, tenant }) => {
  const templates = await openTemplateList({ phone, tenant });

  for (const name of PRESET_NAMES) {
    const editor = await templates.createForm(name, name);
    await editor.publishVersion(1);
    await editor.goBack();
  }

  await expect(templates.getRow('Version 1 ·')).toHaveCount(
    PRESET_NAMES.length,
  );
});

test('dragging a field saves the new order', async ({ phone, tenant }) => {
  const { template, editor } = await openPublishedForm({ phone, tenant });

  await editor.dragField('Store', 'Share of shelf');
  await editor.saveDraft();

  expect(getLabels(await fetchTemplate(tenant, template))).toEqual([
    'Share of shelf',
    'Store',
  ]);
});

test('dragging a field within one section of a long form saves the new order', async ({
  phone,
  tenant,
}) => {
  const template = await tenant.publishTemplate({ fields: LONG_AUDIT_FIELDS });
  const templates = await openTemplateList({ phone, tenant });
  const editor = await templates.openForm(template.name);

  await editor.openSectionOrder('Floor 2');
  await editor.dragField('Room 201', 'Room 202');
  await editor.getButton('Done').click();
  await editor.saveDraft();

  const labels = getLabels(await fetchTemplate(tenant, template));
  expect(labels).toEqual(
    getLabels(template).toSpliced(22, 2, 'Room 202', 'Room 201'),
  );
});

test('unsaved work survives a restart and combines with another admin’s save', async ({
  phone,
  tenant,
}) => {
  const { template, editor } = await openPublishedForm({ phone, tenant });
  await editor.addField('Long text', 'Notes');
  await tenant.publishNextVersion(template, { name: 'Shop visit' });

  const templates = await TemplateListPage.open(await phone.restartApp());
  await templates.openForm('Shop visit');
  await editor.getButton('Save draft').click();
  await editor.chooseInSheet('Keep both sets of changes');
  await editor.publishVersion(3);

  const published = await fetchTemplate(tenant, template);
  expect(published.name).toBe('Shop visit');
  expect(getLabels(published)).toEqual(['Store', 'Share of shelf', 'Notes']);
});

test('Preview validates answers and sends nothing', async ({
  phone,
  tenant,
}) => {
  const { editor } = await openPublishedForm({ phone, tenant });
  const form = await editor.openPreview();
  await form.pressSubmit();
  await expect(form.getText('This needs an answer')).toBeVisible();

  await form.fillAnswers({ Store: 'Quayside Market' });
  await form.pressSubmit();

  await expect(form.getText('These answers would be accepted')).toBeVisible();
  expect(await tenant.listSubmissions()).toEqual([]);
});

test('a form with all 22 field types publishes and previews', async ({
  phone,
  tenant,
}) => {
  test.slow();
  const templates = await openTemplateList({ phone, tenant });
  const editor = await templates.createForm('Every type');
  const { section, ...questionTypes } = editorTexts.types;
  const settingsByType = {
    calculated: { formula: ['2'] },
    multiChoice: { options: ['Red', 'Green'] },
    singleChoice: { options: ['Red', 'Green'] },
  };
  for (const [type, typeName] of Object.entries({
    section,
    ...questionTypes,
  })) {
    await editor.addField(typeName, `${typeName} field`, settingsByType[type]);
  }

  await editor.publishVersion(1);

  await expect(editor.getText('21 fields')).toBeVisible();
  const form = await editor.openPreview();
  await expect(form.getText('0 of 20 answered')).toBeVisible();
});

test('groups and retention are saved without a new version', async ({
  phone,
  tenant,
}) => {
  const { template, editor } = await openPublishedForm({ phone, tenant });
  await editor.openTab('Settings');
  await editor.getRow('Who can fill it in').click();
  await editor.sheet.getByRole('checkbox', { name: 'Managers' }).click();
  await editor.chooseInSheet('Done');
  await editor.getRow('Erase personal details').click();
  await editor.sheet.getByRole('radio', { name: 'After 90 days' }).click();
  await editor.chooseInSheet('Erase sooner');

  await editor.saveDraft();

  expect(await fetchTemplate(tenant, template)).toMatchObject({
    allowedGroupIds: [expect.any(String)],
    retentionDays: 90,
    hasUnpublishedChanges: false,
  });
});

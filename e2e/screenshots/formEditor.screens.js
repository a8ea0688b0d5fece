import TemplateListPage from '../pages/TemplateListPage';
import { LONG_AUDIT_FIELDS } from '../support/longAudit';
import { test } from './fixtures';
import { captureLoadStates, captureSaveStates } from './requestStates';

const BRANDS = {
  retail: { menuLabel: 'Forms', formName: 'Store visit' },
  lifts: { menuLabel: 'Job sheets', formName: 'Lift service' },
};

test('form editor with demo forms', async ({
  brand,
  phone,
  signInAs,
  captureScreen,
}) => {
  const { menuLabel, formName } = BRANDS[brand];
  const templates = await TemplateListPage.open(
    await signInAs('Admins'),
    menuLabel,
  );
  await captureScreen('editor-list');

  const editor = await templates.openForm(formName);
  await captureScreen('editor-fields');
  await editor.openPreview();
  await captureScreen('editor-preview');
  await editor.openTab('Settings');
  await captureScreen('editor-settings');
  await editor.openTab('Fields');
  await editor.getButton('Add field').click();
  await captureScreen('editor-types');
  await editor.closeSheet();

  await editor.goBack();
  await captureLoadStates({
    phone,
    captureScreen,
    name: 'editor',
    url: '**/templates/*',
    openScreen: () => templates.getTemplateRow(formName).click(),
  });
});

test('form editor from a starter', async ({ phone, tenant, captureScreen }) => {
  const templates = await TemplateListPage.open(
    await phone.signIn(tenant.admin),
  );
  await captureScreen('editor-list-empty');
  await templates.getButton('New form').click();
  await captureScreen('editor-starters');
  await templates.getRow('Store visit').click();
  await captureScreen('editor-starter-name');
  await templates.closeSheet();
  await templates.goBack();

  const editor = await templates.createForm('Store visit', 'Store visit');
  const fieldEditor = await editor.openField('Is the promotion on display?');
  await fieldEditor.getText('Score this question').scrollIntoViewIfNeeded();
  await captureScreen('editor-options');
  await fieldEditor.getButton('Reorder').click();
  await captureScreen('editor-option-order');
  await fieldEditor.goBack();
  await fieldEditor.getButton('Paste a list').click();
  await fieldEditor
    .getInput('One option per line')
    .fill('Partly\t0.5\nNot delivered');
  await captureScreen('editor-paste');
  await fieldEditor.closeSheet();
  await fieldEditor.finishEditing();

  await editor.openField('Why is it not on display?');
  await fieldEditor.getButton('Add a rule').click();
  await fieldEditor.getButton('Add a rule').scrollIntoViewIfNeeded();
  await captureScreen('editor-condition');
  await fieldEditor.finishEditing();

  await editor.openField('Line value');
  await fieldEditor
    .getText('Formula')
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen('editor-formula');
  await fieldEditor.finishEditing();

  await editor.openField('Price per case');
  await fieldEditor.chooseAction('Delete');
  await captureScreen('editor-undo');
  await editor.getButton('Publish').click();
  await captureScreen('editor-problems');
});

test('form editor publishing', async ({ phone, tenant, captureScreen }) => {
  const template = await tenant.publishTemplate({ retentionDays: 365 });
  const templates = await TemplateListPage.open(
    await phone.signIn(tenant.admin),
  );
  const editor = await templates.createForm(
    'Quarterly refrigeration and cold-chain compliance inspection',
  );
  await captureScreen('editor-no-fields');
  await editor.goBack();

  await templates.openForm(template.name);
  await editor.addField('Photo', 'Shelf photos');
  const fieldEditor = await editor.openField('Share of shelf');
  await fieldEditor.applySettings({
    inputs: { Maximum: '80', Unit: '%' },
  });
  await captureScreen('editor-number');
  await fieldEditor.applySettings({ switches: ['Personal detail'] });
  await fieldEditor.finishEditing();
  await editor.getButton('Publish').click();
  await captureScreen('editor-publish');

  await tenant.publishNextVersion(template, { name: 'Shop visit' });
  await editor.chooseInSheet('Publish version 2');
  await editor.getText('Someone else changed this form').waitFor();
  await captureScreen('editor-conflict');
  await editor.closeSheet();
  await editor.goBack();
  await captureScreen('editor-list-unsaved');
});

test('form editor with a long form', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  const { name } = await tenant.publishTemplate({
    name: 'Fire door audit',
    fields: LONG_AUDIT_FIELDS,
  });
  const templates = await TemplateListPage.open(
    await phone.signIn(tenant.admin),
  );
  const editor = await templates.openForm(name);
  await editor.getButton('Reorder').click();
  await captureScreen('editor-long-sections');
  await editor.closeSheet();

  await editor.openSectionOrder('Floor 1');
  await editor.dragField('Room 101', 'Room 102');
  await captureScreen('editor-field-order');
  await editor.getButton('Done').click();

  await editor.getButton('Publish').click();
  await captureSaveStates({
    phone,
    captureScreen,
    name: 'editor',
    url: '**/publish',
    startSaving: () => editor.chooseInSheet('Publish version 2'),
    savedText: 'Version 2 is live',
  });
});

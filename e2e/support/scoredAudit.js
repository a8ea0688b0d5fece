/** Adds a scored question, a conditional one and a repeating section with a total. */
export const buildScoredAudit = async editor => {
  await editor.addField('Single choice', 'Fire exits clear', {
    switches: ['Required'],
    options: ['Yes', 'Partly', 'N/A'],
    scores: ['2', '1'],
  });
  await editor.addField('Text', 'Obstruction', {
    switches: ['Required'],
    showWhen: { question: 'Fire exits clear', answer: 'Partly' },
  });
  await editor.addField('Section', 'Repairs', {
    switches: ['Repeat this section'],
  });
  await editor.addField('Number', 'Hours');
  await editor.addField('Section', 'Summary');
  await editor.addField('Calculated', 'Cost', {
    formula: ['Total of Hours', '×', '4', '0'],
  });
};

/** Submits a record titled "Pallets", which scores 50% and costs 200. Resolves to My submissions. */
export const submitScoredAudit = async form => {
  await form.page.getByRole('radio', { name: 'Partly' }).click();
  await form.fillAnswers({ Obstruction: 'Pallets' });
  await form.goToNextSection();

  await form.getButton('Add an entry').click();
  await form.getButton('Add another').click();
  await form.getInput('Hours').nth(1).fill('3');
  await form.getInput('Hours').nth(0).fill('2');
  await form.goToNextSection();

  return form.submitForm();
};

import { expect } from '@playwright/test';
import BasePage from './BasePage';

export default class FieldEditorPage extends BasePage {
  /**
   * @param {object} [settings]
   * @param {Record<string, string>} [settings.inputs] Texts by the label of their input.
   * @param {string[]} [settings.switches] The titles of the switches to toggle.
   * @param {string[]} [settings.options]
   * @param {string[]} [settings.scores] The points of the first options.
   * @param {string[]} [settings.formula] The labels of the fields and keys to tap.
   * @param {{ question: string, answer: string }} [settings.showWhen] A choice question's answer.
   */
  async applySettings({
    inputs = {},
    switches = [],
    options,
    scores,
    formula = [],
    showWhen,
  } = {}) {
    for (const [label, text] of Object.entries(inputs)) {
      await this.getInput(label).fill(text);
    }
    for (const title of switches) {
      await this.toggleSwitch(title);
    }
    if (options) {
      await this.pasteOptions(options);
    }
    if (scores) {
      await this.enterScores(scores);
    }
    for (const label of formula) {
      await this.getButton(label).click();
    }
    if (showWhen) {
      await this.addRule(showWhen);
    }
  }

  toggleSwitch(title) {
    return this.page.getByRole('switch', { name: title }).click();
  }

  async pasteOptions(labels) {
    await this.getButton('Paste a list').click();
    await this.getInput('One option per line').fill(labels.join('\n'));
    await this.chooseInSheet(`Add ${labels.length} options`);
  }

  async enterScores(scores) {
    await this.toggleSwitch('Score this question');
    for (const [index, score] of scores.entries()) {
      await this.getInput(`Points for option ${index + 1}`).fill(score);
    }
  }

  async selectOption(selectLabel, optionLabel) {
    await this.getRow(`${selectLabel}, `).last().click();
    await this.sheet.getByText(optionLabel, { exact: true }).click();
    await expect(this.sheet).toBeHidden();
  }

  async addRule({ question, answer }) {
    await this.getButton('Add a rule').click();
    await this.selectOption('Question', question);
    await this.selectOption('Answer', answer);
  }

  async chooseAction(name) {
    await this.getButton('More actions').click();
    await this.chooseInSheet(name);
  }

  async finishEditing() {
    await this.getButton('Done').click();
    await expect(this.page.getByLabel('Label', { exact: true })).toHaveCount(0);
  }
}

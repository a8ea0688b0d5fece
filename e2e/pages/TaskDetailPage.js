import BasePage from './BasePage';
import FormFillPage from './FormFillPage';
import TaskEditorPage from './TaskEditorPage';

export default class TaskDetailPage extends BasePage {
  async startForm() {
    await this.getButton('Start').click();
    return new FormFillPage(this.page);
  }

  async editTask() {
    await this.getButton('Edit').click();
    return new TaskEditorPage(this.page);
  }

  async duplicateTask() {
    await this.chooseActions('Duplicate');
    return new TaskEditorPage(this.page);
  }

  /** Chooses each of `names` in consecutive sheets. */
  async chooseActions(...names) {
    await this.getButton('More actions').click();
    for (const name of names) {
      await this.chooseInSheet(name);
    }
  }
}

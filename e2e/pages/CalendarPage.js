import { expect } from '@playwright/test';
import BasePage from './BasePage';
import TaskDetailPage from './TaskDetailPage';
import TaskEditorPage from './TaskEditorPage';

export default class CalendarPage extends BasePage {
  getBlock(title) {
    return this.page
      .getByTestId('timeline')
      .getByRole('button', { name: title })
      .first();
  }

  getDragLabel() {
    return this.page.getByText(/^Move to /);
  }

  openView(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  async openTask(title) {
    await this.getBlock(title).click();
    return new TaskDetailPage(this.page);
  }

  async startNewTask() {
    await this.getButton('New task').click();
    return new TaskEditorPage(this.page);
  }

  /** `position` is in pixels from the timeline's top left corner at midnight. */
  async longPressTimeline(position) {
    const editor = new TaskEditorPage(this.page);
    await this.page.getByTestId('timeline-slots').hover({ position });
    await this.page.mouse.down();
    await editor.getInput('Title').waitFor();
    await this.page.mouse.up();
    return editor;
  }

  /** Long-presses a block and moves it by `x` and `y` pixels, without releasing it. */
  async dragBlock(title, { x = 0, y = 0 }) {
    await this.getBlock(title).hover();
    const box = await this.getBlock(title).boundingBox();
    await this.page.mouse.down();
    await expect(this.getDragLabel()).toBeVisible();
    await this.page.mouse.move(
      box.x + box.width / 2 + x,
      box.y + box.height / 2 + y,
      { steps: 5 },
    );
  }

  async swipeToNextPeriod() {
    const timeline = this.page.getByTestId('timeline');
    await timeline.dragTo(timeline, {
      sourcePosition: { x: 300, y: 200 },
      targetPosition: { x: 80, y: 200 },
      steps: 10,
    });
  }

  releaseBlock() {
    return this.page.mouse.up();
  }
}

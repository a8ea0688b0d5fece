import { expect } from '@playwright/test';
import BasePage from './BasePage';

// Points are fractions of the drawing area's width and height.
const SIGNATURE_POINTS = [
  [0.14, 0.6],
  [0.24, 0.36],
  [0.3, 0.38],
  [0.22, 0.62],
  [0.36, 0.48],
  [0.38, 0.62],
  [0.47, 0.48],
  [0.49, 0.62],
  [0.63, 0.38],
  [0.57, 0.37],
  [0.57, 0.63],
  [0.68, 0.5],
  [0.7, 0.6],
  [0.88, 0.52],
];

/** The full-screen camera, scanner, viewer and drawing surfaces. */
export default class CapturePage extends BasePage {
  getOption(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  async takePhoto() {
    await this.getButton('Take photo').click();
    await this.chooseInSheet('Use photo');
  }

  async recordVideo() {
    await this.getButton('Start recording').click();
    await expect(this.page.getByRole('timer')).toContainText(/0:\d\d left/);
    await this.getButton('Stop recording').click();
    await this.chooseInSheet('Use video');
  }

  /** Drags through `points` on the picture or drawing area called `name`. */
  async dragPointer(name, points) {
    const area = this.sheet.getByRole('img', { name, exact: true });
    const { x, y, width, height } = await area.boundingBox();
    const [start, ...rest] = points.map(point => [
      x + point[0] * width,
      y + point[1] * height,
    ]);

    await this.page.mouse.move(...start);
    await this.page.mouse.down();
    for (const point of rest) {
      await this.page.mouse.move(...point, { steps: 2 });
    }
    await this.page.mouse.up();
  }

  drawSignature() {
    return this.dragPointer('Signing area', SIGNATURE_POINTS);
  }

  async drawArrow() {
    await this.getOption('Arrow').click();
    await this.dragPointer('Drawing area', [
      [0.2, 0.8],
      [0.6, 0.4],
    ]);
  }

  async setCaption(text) {
    await this.getButton('Caption').click();
    await this.getInput('Caption').fill(text);
    await this.chooseInSheet('Done');
  }
}

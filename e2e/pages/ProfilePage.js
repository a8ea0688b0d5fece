import { expect } from '@playwright/test';
import BasePage from './BasePage';

const drawPortrait = () => {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  context.fillStyle = 'goldenrod';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'midnightblue';
  context.arc(150, 58, 28, 0, 2 * Math.PI);
  context.arc(150, 150, 56, 0, 2 * Math.PI);
  context.fill();
  return canvas.toDataURL().split(',')[1];
};

export default class ProfilePage extends BasePage {
  static async open(home) {
    await home.openDrawerItem('Settings');
    await home.getRow('Edit profile').click();
    return new ProfilePage(home.page);
  }

  async addPhoto() {
    const buffer = Buffer.from(
      await this.page.evaluate(drawPortrait),
      'base64',
    );
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('Add a photo').click();
    await (
      await fileChooser
    ).setFiles({ name: 'portrait.png', mimeType: 'image/png', buffer });
    await expect(this.getButton('Change photo')).toBeVisible();
  }

  async saveDetails({ name, phoneNumber }) {
    await this.getInput('Full name').fill(name);
    await this.getInput('Phone (optional)').fill(phoneNumber);
    await this.getButton('Save').click();
  }
}

import { expect } from '@playwright/test';
import BasePage from './BasePage';

export default class GroupsPage extends BasePage {
  static async open(home) {
    await home.openMenuItem('Admin');
    await home.getRow('Groups and rights').click();
    return new GroupsPage(home.page);
  }

  toggleCheckbox(name) {
    return this.page.getByRole('checkbox', { name }).click();
  }

  async createGroup({ name, memberName, rightLabel }) {
    await this.getButton('New group').click();
    await this.getInput('Group name').fill(name);
    await this.getRow('No members').click();
    await this.toggleCheckbox(memberName);
    await this.chooseInSheet('Done');
    await this.toggleCheckbox(rightLabel);
    await this.getButton('Create group').click();
    await expect(this.getRow(name)).toBeVisible();
  }

  async deleteGroup(name) {
    await this.getRow(name).click();
    await this.getButton('Delete group').click();
    await this.chooseInSheet('Delete group');
    await expect(this.getText('Group deleted')).toBeVisible();
  }
}

import BasePage from './BasePage';

export default class PrivacyPage extends BasePage {
  static async open(home) {
    await home.openMenuItem('Admin');
    await home.getRow(/^Privacy/).click();
    return new PrivacyPage(home.page);
  }

  async findContact(contact) {
    await this.getInput('E-mail address or phone number').fill(contact);
    await this.getButton('Find').click();
  }

  async eraseContact() {
    await this.getButton('Erase').click();
    await this.chooseInSheet('Erase for good');
  }
}

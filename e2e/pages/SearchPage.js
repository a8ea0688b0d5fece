import BasePage from './BasePage';

export default class SearchPage extends BasePage {
  static async open(home) {
    await home.openMenuItem('Search');
    return new SearchPage(home.page);
  }

  enterQuery(text) {
    return this.getInput('Search records').fill(text);
  }

  getHighlights() {
    return this.page.getByTestId('search-match');
  }
}

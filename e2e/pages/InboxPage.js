import BasePage from './BasePage';

export default class InboxPage extends BasePage {
  getBell() {
    return this.getRow(/^Notifications(, \d+ unread)?$/);
  }

  /** The preview's stand-in for a system notification. */
  getBanner(name) {
    return this.page
      .getByRole('region', { name: 'System notifications' })
      .getByRole('button', { name });
  }

  getUnreadRows() {
    return this.getRow(/Unread$/);
  }

  /** Does what the buttons in the preview's panel do. */
  simulatePushEvent(kind) {
    return this.page.evaluate(
      value => new BroadcastChannel('waypost-push-events').postMessage(value),
      kind,
    );
  }
}

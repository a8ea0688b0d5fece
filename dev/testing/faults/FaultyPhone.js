import { createAppStore } from '../../../src/store/createAppStore';
import { captureErrorCode } from '../../../src/sync/expectedErrors';
import { signOut } from '../../../src/sync/session';
import {
  selectHasUser,
  startApp,
  startForegroundSync,
  watchConnectivity,
} from '../../../src/sync/triggers';
import { MEDIA_TEMPLATE } from '../mediaRecords';
import { addTask } from '../taskBuilders';
import TestPhone from '../TestPhone';
import AppProcess from './AppProcess';
import FaultyNetwork from './FaultyNetwork';

const MAX_TIMERS_PER_ACTION = 5000;

/** A TestPhone with two users that can be killed, and that syncs only on the app's own triggers. */
export default class FaultyPhone extends TestPhone {
  network = new FaultyNetwork(this.api);
  users = [this.addUser(), this.addUser()];
  user = this.users[0];
  version = this.publishVersion(MEDIA_TEMPLATE);
  /** The server's tasks: two for each user. */
  tasks = [...this.users, ...this.users].map(({ id }) =>
    addTask(this, { assigneeIds: [id] }),
  );
  /** False from a sign-in until the user signs out or the token expires. */
  isSignOutExpected = true;

  /** Advances the clock until `action` ends. Resolves to succeeded, failed or killed. */
  async runAction(action) {
    const { appProcess } = this;
    let isSettled = false;
    const errorCode = captureErrorCode(action());
    Promise.allSettled([errorCode]).then(() => (isSettled = true));

    for (let timerCount = 0; !isSettled; timerCount += 1) {
      if (!appProcess.isAlive) {
        return 'killed';
      }
      if (timerCount > MAX_TIMERS_PER_ACTION) {
        throw new Error(`action is pending after timerCount=${timerCount}`);
      }
      await jest.advanceTimersToNextTimerAsync();
    }
    return (await errorCode) ? 'failed' : 'succeeded';
  }

  async restartApp(killPointIndex = Infinity) {
    this.appProcess?.kill();
    this.stopTriggers();
    this.appProcess = new AppProcess({
      isDiskFull: () => this.device.storage.isFull,
    });
    this.appProcess.scheduleKill(killPointIndex);
    this.store = createAppStore({
      device: this.appProcess.bindDevice(this.device),
      apiBaseUrl: 'http://localhost',
      apiAdapter: this.appProcess.bindCall(this.api.adapter),
    });

    this.stopConnectivityWatch = this.dispatch(watchConnectivity());
    await this.runAction(() => this.dispatch(startApp()));
    this.startSyncIfSignedIn();
  }

  startSyncIfSignedIn() {
    this.stopForegroundSync?.();
    if (this.selectState(selectHasUser)) {
      this.stopForegroundSync = this.dispatch(startForegroundSync());
    }
  }

  stopTriggers() {
    this.stopConnectivityWatch?.();
    this.stopForegroundSync?.();
  }

  /** Restarts a killed app and tries to sign `this.user` in. A fault can prevent either. */
  async resumeSession() {
    if (!this.appProcess?.isAlive) {
      await this.restartApp();
    }
    if (!this.selectState(selectHasUser)) {
      expect(this.isSignOutExpected).toBe(true);
      this.stopForegroundSync?.();
      const outcome = await this.runAction(() =>
        this.submitSignInCode(this.user),
      );
      this.isSignOutExpected = outcome !== 'succeeded';
      this.startSyncIfSignedIn();
    }
  }

  expireTokens() {
    this.api.data.usersByToken.clear();
    this.isSignOutExpected = true;
  }

  listOwnTasks() {
    return this.tasks.filter(task => task.assigneeIds.includes(this.user.id));
  }

  async switchUser() {
    this.isSignOutExpected = true;
    if (this.selectState(selectHasUser)) {
      await this.runAction(() => this.dispatch(signOut()));
    }
    if (!this.appProcess.isAlive) {
      return;
    }
    this.user = this.users.find(user => user !== this.user);
    await this.resumeSession();
  }

  setOnline(isOnline) {
    this.network.isOnline = isOnline;
    this.device.connectivity.setStatus({ isOnline });
  }

  stopFaults() {
    this.appProcess.scheduleKill(Infinity);
    this.network.faults = [];
    this.device.storage.isFull = false;
    this.api.data.organisation.licenceStatus = 'active';
    this.setOnline(true);
  }

  /** Reads the disk directly, so it also works while the app is killed. */
  readStoredRecord({ userId, id }) {
    const entries = this.device.storage.getEntries(`waypost-user-${userId}`);
    return JSON.parse(entries.get(`record/${id}`) ?? null);
  }
}

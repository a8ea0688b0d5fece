import { waitForDelay } from '../TestPhone';

const WRITE_DURATION_MS = 1;
const FILE_CREATION_METHODS = ['moveFile', 'renameFile'];
const WRITE_METHODS = [
  'setMany',
  'removeMany',
  ...FILE_CREATION_METHODS,
  'removePath',
  'saveCredentials',
  'removeCredentials',
];

/**
 * One run of the app. After `kill`, its I/O calls have no effect and never return,
 * so none of its error handling or clean-up can change the device.
 */
export default class AppProcess {
  isAlive = true;
  remainingKillPoints = Infinity;

  constructor({ isDiskFull }) {
    this.isDiskFull = isDiskFull;
  }

  kill() {
    this.isAlive = false;
  }

  /** Each write has two kill points: just before it takes effect, and just after. */
  scheduleKill(killPointIndex) {
    this.remainingKillPoints = killPointIndex;
  }

  passKillPoint() {
    if (this.remainingKillPoints === 0) {
      this.kill();
    }
    this.remainingKillPoints -= 1;
  }

  blockIfKilled() {
    return this.isAlive ? null : new Promise(() => {});
  }

  bindCall(call) {
    return (...args) =>
      this.blockIfKilled() ?? call(...args).finally(() => this.blockIfKilled());
  }

  bindWrite(name, write) {
    const writeIfAlive = this.bindCall(async (...args) => {
      if (this.isDiskFull() && FILE_CREATION_METHODS.includes(name)) {
        throw new Error(`simulated full disk in method=${name}`);
      }
      return write(...args).finally(() => this.passKillPoint());
    });
    return async (...args) => {
      await waitForDelay(WRITE_DURATION_MS);
      this.passKillPoint();
      return writeIfAlive(...args);
    };
  }

  bindAdapter(adapter) {
    return Object.fromEntries(
      Object.entries(adapter).map(([name, method]) => [
        name,
        WRITE_METHODS.includes(name)
          ? this.bindWrite(name, method)
          : this.bindCall(method),
      ]),
    );
  }

  bindDevice(device) {
    return {
      ...device,
      createStorage: name => this.bindAdapter(device.createStorage(name)),
      files: this.bindAdapter(device.files),
      keychain: this.bindAdapter(device.keychain),
    };
  }
}

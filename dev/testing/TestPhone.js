import { v4 as generateUuid } from 'uuid';
import { connectivityChanged } from '../../src/store/connectivitySlice';
import { createAppStore } from '../../src/store/createAppStore';
import { selectRecord } from '../../src/store/queueSlice';
import { saveDraft, submitDraft } from '../../src/sync/drafts';
import { storeMedia } from '../../src/sync/media/localMedia';
import { requestSignInCode, signInWithCode } from '../../src/sync/session';
import { syncNow } from '../../src/sync/synchronize';
import { startApp } from '../../src/sync/triggers';
import { createFakeApi } from '../fakeApi';
import {
  buildTemplateSummary,
  buildTemplateVersion,
  buildUser,
} from './builders';
import { createFakeDevice } from './fakes';

const CONTENT_TYPES = {
  photo: 'image/jpeg',
  signature: 'image/png',
  video: 'video/mp4',
  file: 'application/pdf',
};

/** Lets pending promises and due timers run, after advancing the fake clock by `delayMs`. */
export const advanceTime = (delayMs = 0) =>
  jest.advanceTimersByTimeAsync(delayMs);

export const waitForDelay = delayMs =>
  new Promise(resolve => setTimeout(resolve, delayMs));

/** The app's real store, storage and sync on a fake device and the fake API. */
export default class TestPhone {
  api = createFakeApi();
  device = createFakeDevice(this.api);

  /** Started and signed out. `user` and `template` override attributes of the defaults. */
  static async create({ user, template } = {}) {
    const phone = new TestPhone();
    phone.user = phone.addUser(user);
    phone.version = phone.publishVersion(template);
    await phone.restartApp();
    return phone;
  }

  static async createSignedIn(options) {
    const phone = await TestPhone.create(options);
    await phone.signIn(phone.user);
    return phone;
  }

  addUser(attributes) {
    const user = buildUser(attributes);
    this.api.data.users.push(user);
    return user;
  }

  publishVersion(attributes) {
    const { data } = this.api;
    const version = buildTemplateVersion(attributes);
    data.templateVersions.push(version);
    data.templates = [
      ...data.templates.filter(({ id }) => id !== version.templateId),
      buildTemplateSummary(version),
    ];
    return version;
  }

  /** Drops the store and all timers, as killing the process does. */
  async restartApp() {
    jest.clearAllTimers();
    this.store = createAppStore({
      device: this.device,
      apiBaseUrl: 'http://localhost',
      apiAdapter: this.api.adapter,
    });
    await this.dispatch(startApp());
  }

  async submitSignInCode({ email }) {
    await this.dispatch(requestSignInCode(email));
    await this.dispatch(
      signInWithCode({ email, code: this.api.data.codesByEmail.get(email) }),
    );
  }

  async signIn(user) {
    await this.submitSignInCode(user);
    await this.dispatch(syncNow());
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  selectState(selector, ...args) {
    return selector(this.store.getState(), ...args);
  }

  getRecord(id) {
    return this.selectState(selectRecord, id);
  }

  setOnline(isOnline) {
    return this.setConnectivity({ isOnline });
  }

  async setConnectivity(changes) {
    this.device.connectivity.setStatus(changes);
    this.dispatch(
      connectivityChanged(await this.device.connectivity.getStatus()),
    );
  }

  buildInput(attributes) {
    const { templateId, version } = this.version;
    return {
      id: generateUuid(),
      templateId,
      templateVersion: version,
      values: { store: 'Quayside Market' },
      ...attributes,
    };
  }

  /** Stores `content` as a capture does. Resolves to the item for the answer. */
  storeMedia({ kind = 'photo', content, ...attributes }) {
    return this.dispatch(
      storeMedia({
        kind,
        contentType: CONTENT_TYPES[kind],
        uri: this.device.files.createTemporaryFile(content),
        ...attributes,
      }),
    );
  }

  /** Resolves to the draft's id. */
  async saveDraft(attributes) {
    const input = this.buildInput(attributes);
    await this.dispatch(saveDraft(input));
    return input.id;
  }

  /** Resolves to the submission's id, after its first attempt if the phone is online. */
  async submitDraft(attributes) {
    const input = this.buildInput(attributes);
    await this.dispatch(submitDraft(input));
    await advanceTime();
    return input.id;
  }
}

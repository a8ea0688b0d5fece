import TestPhone, { advanceTime } from '../../dev/testing/TestPhone';
import { selectSyncedSubmissions } from '../store/selectors/submissions';
import {
  selectFillableVersions,
  selectTemplates,
} from '../store/selectors/templates';
import { selectTemplateVersion } from '../store/templateVersionsSlice';
import { refreshNow } from './synchronize';

let phone;

beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

const publishVersion2 = async () => {
  phone.publishVersion({ templateId: phone.version.templateId, version: 2 });
  await phone.dispatch(refreshNow());
};

test('keeps a newly published version for an offline start', async () => {
  await publishVersion2();

  await phone.setOnline(false);
  await phone.restartApp();

  expect(phone.selectState(selectFillableVersions)).toMatchObject([
    { version: 2 },
  ]);
});

test('leaves an unchanged list untouched', async () => {
  const templates = phone.selectState(selectTemplates);

  await phone.dispatch(refreshNow());

  expect(phone.selectState(selectTemplates)).toBe(templates);
});

test('keeps the cache when a proxy answers with an empty object', async () => {
  phone.api.interceptRequests('GET /templates', () => ({
    status: 200,
    data: {},
  }));

  await phone.dispatch(refreshNow());

  expect(phone.selectState(selectFillableVersions)).toHaveLength(1);
});

test('discards a response that is older than an acknowledgement', async () => {
  phone.api.interceptRequests('GET /submissions', respondNormally => {
    const staleResponse = {
      ...respondNormally(),
      status: 200,
      data: { items: [] },
    };
    return new Promise(resolve => setTimeout(resolve, 1000, staleResponse));
  });
  phone.dispatch(refreshNow());
  await advanceTime();

  const id = await phone.submitDraft();
  await advanceTime(1000);

  expect(phone.selectState(selectSyncedSubmissions)).toMatchObject([{ id }]);
});

test('submits a version 1 draft after version 2 is published and archived', async () => {
  const id = await phone.saveDraft();
  await publishVersion2();
  phone.api.data.templates[0].status = 'archived';
  await phone.dispatch(refreshNow());
  await phone.restartApp();

  await phone.submitDraft({ id });

  expect(phone.api.data.submissionsById.get(id).templateVersion).toBe(1);
});

test('removes a version that nothing uses', async () => {
  await publishVersion2();

  await phone.restartApp();

  expect(
    phone.selectState(selectTemplateVersion, phone.buildInput()),
  ).toBeUndefined();
});

test('reports a 304 to a request without an ETag as an unexpected response', async () => {
  await phone.submitDraft();
  phone.api.interceptRequests('GET /submissions', () => ({
    status: 304,
    data: '',
  }));

  expect(await phone.dispatch(refreshNow())).toBe('unexpected_response');
});

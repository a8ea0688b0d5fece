import { Buffer } from 'node:buffer';
import { getMediaDirectory } from '../../../src/domain/filePaths';
import { isTaskStatusChange } from '../../../src/domain/tasks/status';
import { selectRecords } from '../../../src/store/queueSlice';
import { selectCachedSubmissions } from '../../../src/store/selectors/submissions';
import { selectTemplateVersion } from '../../../src/store/templateVersionsSlice';
import { selectHasUser } from '../../../src/sync/triggers';
import { REJECTION_CODE } from './faultSteps';

const listMediaIds = ({ photo = [], video = [] }) =>
  [...photo, ...video].map(({ mediaId }) => mediaId);

const listDamagedMediaIds = (expectation, mediaIds, readContent) =>
  mediaIds.filter(
    id => !readContent(id)?.equals(expectation.contentsByMediaId.get(id)),
  );

const isSignedInAs = (phone, userId) =>
  phone.appProcess.isAlive &&
  phone.selectState(selectHasUser) &&
  phone.user.id === userId;

/** The change is on disk with its media, and the app shows it to its user. */
const expectIntactChange = (phone, expectation, attributes) => {
  const { values } = expectation.change;
  const syncedIds = expectation.syncedValues.flatMap(listMediaIds);
  const unsentIds = listMediaIds(values).filter(id => !syncedIds.includes(id));
  const directory = getMediaDirectory(expectation.userId);
  const readContent = id =>
    [...phone.device.files.filesByPath].find(([path]) =>
      path.startsWith(`${directory}/${id}`),
    )?.[1].content;

  const expectedRecord = { ...attributes, values };
  expect(phone.readStoredRecord(expectation)).toMatchObject(expectedRecord);
  if (isSignedInAs(phone, expectation.userId)) {
    expect(phone.getRecord(expectation.id)).toMatchObject(expectedRecord);
  }
  expect(listDamagedMediaIds(expectation, unsentIds, readContent)).toEqual([]);
};

const expectServerRevisions = (phone, expectation, expectedValues) => {
  const { revisions, mediaById } = phone.api.data;
  const readContent = id => Buffer.concat(mediaById.get(id)?.parts ?? []);

  expect(
    revisions
      .filter(({ id }) => id === expectation.id)
      .map(({ authorId, values }) => ({ authorId, values })),
  ).toEqual(
    expectedValues.map(values => ({ authorId: expectation.userId, values })),
  );
  expect(
    listDamagedMediaIds(
      expectation,
      expectedValues.flatMap(listMediaIds),
      readContent,
    ),
  ).toEqual([]);
};

export const expectIntactDrafts = ({ phone, model }) =>
  model
    .filter(({ change }) => change?.type === 'draft')
    .forEach(draft => expectIntactChange(phone, draft, { status: 'draft' }));

export const expectOnlyOwnRecords = ({ phone, model }) => {
  const ownIds = [
    ...model.filter(({ userId }) => userId === phone.user.id),
    ...phone.listOwnTasks(),
  ].map(({ id }) => id);
  const visibleRecords = [
    ...phone.selectState(selectRecords),
    ...phone.selectState(selectCachedSubmissions),
  ];

  expect(visibleRecords.filter(({ id }) => !ownIds.includes(id))).toEqual([]);
};

export const expectCachedVersions = ({ phone }) =>
  expect(
    phone
      .selectState(selectRecords)
      .filter(record => !isTaskStatusChange(record))
      .filter(record => !phone.selectState(selectTemplateVersion, record)),
  ).toEqual([]);

/** Holds once the faults have stopped and the queue is idle. */
export const expectTaskStatuses = (phone, statusesByTaskId) =>
  expect(phone.tasks.map(task => task.status)).toEqual(
    phone.tasks.map(task => statusesByTaskId.get(task.id) ?? 'planned'),
  );

/** Holds once the faults have stopped and the queue is idle. */
export const expectDelivery = (phone, expectation) => {
  const { id, change, syncedValues } = expectation;
  const { rejectionsById, submissionsById } = phone.api.data;
  const record = phone.readStoredRecord(expectation);
  const isWrite = change?.type === 'write';
  const isRejected = isWrite && Boolean(record) && rejectionsById.has(id);

  if (isRejected) {
    expectIntactChange(phone, expectation, {
      status: 'failed',
      failureKind: 'rejected',
      errorCode: REJECTION_CODE,
    });
  } else if (change?.type !== 'draft') {
    expect(record).toBeNull();
  }
  expectServerRevisions(
    phone,
    expectation,
    isWrite && !isRejected ? [...syncedValues, change.values] : syncedValues,
  );
  expect(Boolean(submissionsById.get(id)?.deletedAt)).toBe(
    change?.type === 'deletion',
  );
};

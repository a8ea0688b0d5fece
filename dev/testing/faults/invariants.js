import { Buffer } from 'node:buffer';
import { getMediaDirectory } from '../../../src/domain/filePaths';
import { selectRecords } from '../../../src/store/queueSlice';
import { selectCachedSubmissions } from '../../../src/store/selectors/submissions';
import { selectTemplateVersion } from '../../../src/store/templateVersionsSlice';
import { REJECTION_CODE } from './faultSteps';

const listMediaIds = ({ photo = [], video = [] }) =>
  [...photo, ...video].map(({ mediaId }) => mediaId);

const listDamagedMediaIds = (expectation, mediaIds, readContent) =>
  mediaIds.filter(
    id => !readContent(id)?.equals(expectation.contentsByMediaId.get(id)),
  );

const expectChangeOnDisk = (phone, expectation, attributes) => {
  const { values } = expectation.change;
  const syncedIds = expectation.syncedValues.flatMap(listMediaIds);
  const unsentIds = listMediaIds(values).filter(id => !syncedIds.includes(id));
  const directory = getMediaDirectory(expectation.userId);
  const readContent = id =>
    [...phone.device.files.filesByPath].find(([path]) =>
      path.startsWith(`${directory}/${id}`),
    )?.[1].content;

  expect(phone.readStoredRecord(expectation)).toMatchObject({
    ...attributes,
    values,
  });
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
    .forEach(draft => expectChangeOnDisk(phone, draft, { status: 'draft' }));

export const expectOnlyOwnRecords = ({ phone, model }) => {
  const ownIds = model
    .filter(({ userId }) => userId === phone.user.id)
    .map(({ id }) => id);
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
      .filter(record => !phone.selectState(selectTemplateVersion, record)),
  ).toEqual([]);

/** Holds once the faults have stopped and the queue is idle. */
export const expectDelivery = (phone, expectation) => {
  const { id, change, syncedValues } = expectation;
  const { rejectionsById, submissionsById } = phone.api.data;
  const record = phone.readStoredRecord(expectation);
  const isWrite = change?.type === 'write';
  const isRejected = isWrite && Boolean(record) && rejectionsById.has(id);

  if (isRejected) {
    expectChangeOnDisk(phone, expectation, {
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

import { buildLayout, listAnswers } from '../../../src/domain/forms/layout';
import { listMediaItems } from '../../../src/domain/forms/mediaItems';
import { findTitle } from '../../../src/domain/forms/summary';
import {
  buildErrorResponse,
  buildPageResponse,
  buildResponse,
} from '../responses';

const findVersion = (data, { templateId, templateVersion }) =>
  data.templateVersions.find(
    item => item.templateId === templateId && item.version === templateVersion,
  );

const listMediaIds = (data, write) =>
  listMediaItems(
    listAnswers(buildLayout(findVersion(data, write).fields), write.values),
  ).map(({ item }) => item.mediaId);

const findMissingMediaError = (data, write) => {
  const missingIds = listMediaIds(data, write).filter(id => {
    const media = data.mediaById.get(id);
    return !media || media.receivedBytes < media.bytes;
  });
  const fieldErrors = Object.fromEntries(
    missingIds.map(id => [id, 'media_missing']),
  );
  return missingIds.length > 0
    ? buildErrorResponse(409, 'media_missing', fieldErrors)
    : null;
};

const buildSubmission = ({ data, user }, write) => {
  const {
    id,
    revisionId,
    templateId,
    templateVersion,
    values,
    createdAt,
    updatedAt,
  } = write;
  const version = findVersion(data, write);

  return {
    id,
    revisionId,
    templateId,
    templateVersion,
    values,
    createdAt,
    updatedAt,
    orgId: user.orgId,
    authorId: user.id,
    authorName: user.displayName,
    templateName: version.name,
    title:
      findTitle(listAnswers(buildLayout(version.fields), values)) ??
      version.name,
    taskId: write.taskId ?? null,
    consentedAt: write.consentedAt ?? null,
    withheldFieldIds: [],
    score: null,
    mediaIds: listMediaIds(data, write),
    lat: null,
    lng: null,
    placeName: null,
    status: 'synced',
    receivedAt: new Date().toISOString(),
    deletedAt: null,
    erasedAt: null,
  };
};

const saveWrite = (request, write) => {
  const { data } = request;
  const { id, revisionId } = write;
  const isReplay = data.revisions.some(
    revision => revision.revisionId === revisionId,
  );
  const rejection =
    data.rejectionsById.get(id) ?? findMissingMediaError(data, write);

  if (!isReplay && rejection) {
    return {
      id,
      revisionId,
      status: 'failed',
      statusCode: rejection.status,
      error: rejection.data,
    };
  }
  if (!isReplay) {
    data.submissionsById.set(id, buildSubmission(request, write));
    data.revisions.push(data.submissionsById.get(id));
  }
  return {
    id,
    revisionId,
    status: 'synced',
    currentRevisionId: data.submissionsById.get(id).revisionId,
  };
};

const saveSingleWrite = request => {
  const result = saveWrite(request, request.body);
  return result.error
    ? { status: result.statusCode, data: result.error }
    : buildResponse(result);
};

const withSubmission = handleRequest => request => {
  const submission = request.data.submissionsById.get(request.pathParams[0]);
  return submission
    ? handleRequest(submission, request)
    : buildErrorResponse(404, 'not_found');
};

export default {
  'POST /submissions': saveSingleWrite,

  'PUT /submissions/{submission_id}': saveSingleWrite,

  'POST /submissions/batch': request =>
    buildResponse({
      items: request.body.items.map(write => saveWrite(request, write)),
    }),

  'GET /submissions': ({ data, query }) =>
    buildPageResponse(
      [...data.submissionsById.values()]
        .filter(
          ({ authorId, deletedAt }) =>
            !deletedAt && authorId === (query.authorId ?? authorId),
        )
        .reverse()
        .slice(0, query.limit),
    ),

  'GET /submissions/{submission_id}': withSubmission(buildResponse),

  'DELETE /submissions/{submission_id}': withSubmission(submission => {
    submission.deletedAt ??= new Date().toISOString();
    return buildResponse({
      id: submission.id,
      deletedAt: submission.deletedAt,
    });
  }),

  'GET /submissions/{submission_id}/revisions': withSubmission(
    (submission, { data }) =>
      buildPageResponse(
        data.revisions
          .filter(({ id }) => id === submission.id)
          .map(({ revisionId, values, updatedAt, receivedAt }) => ({
            id: revisionId,
            values,
            updatedAt,
            receivedAt,
            isCurrent: revisionId === submission.revisionId,
            isConflict: false,
          }))
          .reverse(),
      ),
  ),
};

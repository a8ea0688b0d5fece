import { fetchIfChanged, getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const CACHED_SUBMISSION_COUNT = 200;

/** @returns {Promise<{ etag: string, data: Schemas['Page_SubmissionRead_'] } | null>} */
export const fetchOwnSubmissions = (api, { etag, userId }) =>
  fetchIfChanged(api, {
    url: '/submissions',
    params: {
      authorId: userId,
      status: 'synced',
      limit: CACHED_SUBMISSION_COUNT,
    },
    etag,
  });

/**
 * @param {Schemas['SubmissionWrite'][]} items
 * @returns {Promise<Schemas['SubmissionBatchResult']>}
 */
export const saveSubmissionBatch = async (api, items) =>
  getBodyWith('items', await api.post('/submissions/batch', { items }));

/** @returns {Promise<Schemas['DeletionAcknowledgement']>} */
export const deleteSubmission = async (api, id) =>
  getBodyWith('deletedAt', await api.delete(`/submissions/${id}`));

/** @returns {Promise<Schemas['SubmissionRead']>} */
export const getSubmission = async (api, id) =>
  getBodyWith('values', await api.get(`/submissions/${id}`));

/** @returns {Promise<Schemas['Page_RevisionRead_']>} */
export const listRevisions = async (api, id) =>
  getBodyWith('items', await api.get(`/submissions/${id}/revisions`));

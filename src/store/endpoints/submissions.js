import { getSubmission, listRevisions } from '../../api/submissions';
import { createQueryFn, onlineApi } from '../onlineApi';

export const { useGetSubmissionQuery, useListRevisionsQuery } =
  onlineApi.injectEndpoints({
    endpoints: builder => ({
      getSubmission: builder.query({ queryFn: createQueryFn(getSubmission) }),
      listRevisions: builder.query({ queryFn: createQueryFn(listRevisions) }),
    }),
  });

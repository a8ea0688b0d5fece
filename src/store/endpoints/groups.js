import {
  createGroup,
  deleteGroup,
  getGroup,
  listGroups,
  updateGroup,
} from '../../api/groups';
import { createQueryFn, onlineApi } from '../onlineApi';

// Users and groups each show the memberships, so a change to one invalidates both.
export const MEMBERSHIP_TAGS = ['Group', 'User'];

export const {
  useListGroupsQuery,
  useGetGroupQuery,
  useCreateGroupMutation,
  useUpdateGroupMutation,
  useDeleteGroupMutation,
} = onlineApi
  .enhanceEndpoints({ addTagTypes: MEMBERSHIP_TAGS })
  .injectEndpoints({
    endpoints: builder => ({
      listGroups: builder.query({
        queryFn: createQueryFn(listGroups),
        providesTags: ['Group'],
      }),
      getGroup: builder.query({
        queryFn: createQueryFn(getGroup),
        // The editor must not start from a stale copy.
        keepUnusedDataFor: 0,
      }),
      createGroup: builder.mutation({
        queryFn: createQueryFn(createGroup),
        invalidatesTags: MEMBERSHIP_TAGS,
      }),
      updateGroup: builder.mutation({
        queryFn: createQueryFn(updateGroup),
        invalidatesTags: MEMBERSHIP_TAGS,
      }),
      deleteGroup: builder.mutation({
        queryFn: createQueryFn(deleteGroup),
        invalidatesTags: MEMBERSHIP_TAGS,
      }),
    }),
  });

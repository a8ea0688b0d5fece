import {
  deleteUserSessions,
  getUser,
  inviteUser,
  listUsers,
  resendInvitation,
  updateUser,
} from '../../api/users';
import { createQueryFn, CURSOR_PAGING, onlineApi } from '../onlineApi';
import { MEMBERSHIP_TAGS } from './groups';

export const {
  useListUsersInfiniteQuery,
  useGetUserQuery,
  useInviteUserMutation,
  useUpdateUserMutation,
  useResendInvitationMutation,
  useDeleteUserSessionsMutation,
} = onlineApi
  .enhanceEndpoints({ addTagTypes: MEMBERSHIP_TAGS })
  .injectEndpoints({
    endpoints: builder => ({
      listUsers: builder.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: createQueryFn((api, { queryArg, pageParam }) =>
          listUsers(api, { ...queryArg, cursor: pageParam }),
        ),
        providesTags: ['User'],
      }),
      getUser: builder.query({
        queryFn: createQueryFn(getUser),
        providesTags: ['User'],
        // The editor must not start from a stale copy.
        keepUnusedDataFor: 0,
      }),
      inviteUser: builder.mutation({
        queryFn: createQueryFn(inviteUser),
        invalidatesTags: MEMBERSHIP_TAGS,
      }),
      updateUser: builder.mutation({
        queryFn: createQueryFn(updateUser),
        invalidatesTags: MEMBERSHIP_TAGS,
      }),
      resendInvitation: builder.mutation({
        queryFn: createQueryFn(resendInvitation),
      }),
      deleteUserSessions: builder.mutation({
        queryFn: createQueryFn(deleteUserSessions),
        invalidatesTags: ['User'],
      }),
    }),
  });

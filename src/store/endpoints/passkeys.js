import {
  createPasskey,
  deletePasskey,
  listPasskeys,
  startPasskeyRegistration,
} from '../../api/passkeys';
import { createQueryFn, onlineApi } from '../onlineApi';

export const {
  useListPasskeysQuery,
  useStartPasskeyRegistrationMutation,
  useCreatePasskeyMutation,
  useDeletePasskeyMutation,
} = onlineApi.enhanceEndpoints({ addTagTypes: ['Passkey'] }).injectEndpoints({
  endpoints: builder => ({
    listPasskeys: builder.query({
      queryFn: createQueryFn(listPasskeys),
      providesTags: ['Passkey'],
    }),
    startPasskeyRegistration: builder.mutation({
      queryFn: createQueryFn(startPasskeyRegistration),
    }),
    createPasskey: builder.mutation({
      queryFn: createQueryFn(createPasskey),
      invalidatesTags: ['Passkey'],
    }),
    deletePasskey: builder.mutation({
      queryFn: createQueryFn(deletePasskey),
      invalidatesTags: ['Passkey'],
    }),
  }),
});

import { createApiKey, listApiKeys, revokeApiKey } from '../../api/apiKeys';
import { createQueryFn, onlineApi } from '../onlineApi';

export const {
  useListApiKeysQuery,
  useCreateApiKeyMutation,
  useRevokeApiKeyMutation,
} = onlineApi.enhanceEndpoints({ addTagTypes: ['ApiKey'] }).injectEndpoints({
  endpoints: builder => ({
    listApiKeys: builder.query({
      queryFn: createQueryFn(listApiKeys),
      providesTags: ['ApiKey'],
    }),
    createApiKey: builder.mutation({
      queryFn: createQueryFn(async (api, body) => ({
        ...(await createApiKey(api, body)),
        baseUrl: api.defaults.baseURL,
      })),
      invalidatesTags: ['ApiKey'],
    }),
    revokeApiKey: builder.mutation({
      queryFn: createQueryFn(revokeApiKey),
      invalidatesTags: ['ApiKey'],
    }),
  }),
});

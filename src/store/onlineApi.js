import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import AppError from '../domain/AppError';

/** Data that needs a connection. Each module in endpoints/ injects its own endpoints and tags. */
export const onlineApi = createApi({
  reducerPath: 'onlineApi',
  baseQuery: fakeBaseQuery(),
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Adapts a function of api/, `(api, argument) => Promise`, to an endpoint's `queryFn`. */
export const createQueryFn =
  sendRequest =>
  async (argument, { extra: services }) => {
    try {
      return {
        data: (await sendRequest(services.userScope.api, argument)) ?? null,
      };
    } catch (error) {
      if (error instanceof AppError) {
        return { error: { code: error.code, fieldErrors: error.fieldErrors } };
      }
      throw error;
    }
  };

/** The `infiniteQueryOptions` of a list that returns `{ items, nextCursor }`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

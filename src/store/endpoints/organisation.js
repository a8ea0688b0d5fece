import { getBrandingOptions } from '../../api/organisation';
import { createQueryFn, onlineApi } from '../onlineApi';

export const { useGetBrandingOptionsQuery } = onlineApi.injectEndpoints({
  endpoints: builder => ({
    getBrandingOptions: builder.query({
      queryFn: createQueryFn(getBrandingOptions),
    }),
  }),
});

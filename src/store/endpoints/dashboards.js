import {
  createWidget,
  deleteWidget,
  previewWidget,
  reorderWidgets,
  updateWidget,
} from '../../api/dashboards';
import { createQueryFn, onlineApi } from '../onlineApi';

export const {
  useCreateWidgetMutation,
  useDeleteWidgetMutation,
  usePreviewWidgetQuery,
  useReorderWidgetsMutation,
  useUpdateWidgetMutation,
} = onlineApi.injectEndpoints({
  endpoints: builder => ({
    createWidget: builder.mutation({ queryFn: createQueryFn(createWidget) }),
    deleteWidget: builder.mutation({ queryFn: createQueryFn(deleteWidget) }),
    reorderWidgets: builder.mutation({
      queryFn: createQueryFn(reorderWidgets),
    }),
    updateWidget: builder.mutation({ queryFn: createQueryFn(updateWidget) }),
    /** The result names its definition, because it stays on screen while the next one loads. */
    previewWidget: builder.query({
      queryFn: createQueryFn(async (api, request) => ({
        definition: request.definition,
        values: await previewWidget(api, request),
      })),
    }),
  }),
});

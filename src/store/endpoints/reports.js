import {
  createReport,
  deleteReport,
  deleteReportLayout,
  deleteReportSchedule,
  getReport,
  listReportColumns,
  listReportLayouts,
  listReportPage,
  listReportSchedules,
  retryReport,
  saveReportLayout,
  saveReportSchedule,
} from '../../api/reports';
import { createQueryFn, CURSOR_PAGING, onlineApi } from '../onlineApi';

const REPORT = 'Report';
const LAYOUT = 'ReportLayout';
const SCHEDULE = 'ReportSchedule';

export const {
  useCreateReportMutation,
  useDeleteReportLayoutMutation,
  useDeleteReportMutation,
  useDeleteReportScheduleMutation,
  useLazyGetReportQuery,
  useListReportColumnsQuery,
  useListReportLayoutsQuery,
  useListReportPagesInfiniteQuery,
  useListReportSchedulesQuery,
  useRetryReportMutation,
  useSaveReportLayoutMutation,
  useSaveReportScheduleMutation,
} = onlineApi
  .enhanceEndpoints({ addTagTypes: [REPORT, LAYOUT, SCHEDULE] })
  .injectEndpoints({
    endpoints: builder => {
      const defineQuery = (sendRequest, providesTags) =>
        builder.query({ queryFn: createQueryFn(sendRequest), providesTags });
      const defineMutation = (sendRequest, invalidatesTags) =>
        builder.mutation({
          queryFn: createQueryFn(sendRequest),
          invalidatesTags,
        });

      return {
        listReportPages: builder.infiniteQuery({
          queryFn: createQueryFn((api, { pageParam }) =>
            listReportPage(api, pageParam),
          ),
          infiniteQueryOptions: CURSOR_PAGING,
          providesTags: [REPORT],
        }),
        getReport: defineQuery(getReport),
        createReport: defineMutation(createReport, [REPORT]),
        retryReport: defineMutation(retryReport, [REPORT]),
        deleteReport: defineMutation(deleteReport, [REPORT]),
        listReportColumns: defineQuery(listReportColumns),
        listReportLayouts: defineQuery(listReportLayouts, [LAYOUT]),
        saveReportLayout: defineMutation(saveReportLayout, [LAYOUT]),
        deleteReportLayout: defineMutation(deleteReportLayout, [LAYOUT]),
        listReportSchedules: defineQuery(listReportSchedules, [SCHEDULE]),
        saveReportSchedule: defineMutation(saveReportSchedule, [SCHEDULE]),
        deleteReportSchedule: defineMutation(deleteReportSchedule, [SCHEDULE]),
      };
    },
  });

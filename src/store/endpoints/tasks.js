import {
  changeTaskStatus,
  createTask,
  deleteTask,
  getTask,
  listAllTasks,
  listOverlappingTasks,
  listTaskPage,
  updateTask,
} from '../../api/tasks';
import { createQueryFn, CURSOR_PAGING, onlineApi } from '../onlineApi';

const TAGS = ['Task'];
const PAGE_SIZE = 50;

/** Shows an edit in the calendar at once, and reverts it if the server refuses it. */
const applyOptimisticUpdate = (
  { task, changes },
  { dispatch, getState, queryFulfilled },
) => {
  const { selectCachedArgsForQuery, updateQueryData } = onlineApi.util;
  const patches = selectCachedArgsForQuery(getState(), 'listTasks').map(
    params =>
      dispatch(
        updateQueryData('listTasks', params, tasks =>
          tasks.map(item =>
            item.id === task.id ? { ...item, ...changes } : item,
          ),
        ),
      ),
  );
  queryFulfilled.catch(() => patches.forEach(patch => patch.undo()));
};

export const {
  useChangeTaskStatusMutation,
  useCreateTaskMutation,
  useDeleteTaskMutation,
  useGetTaskQuery,
  useListOverlappingTasksQuery,
  useListTaskPagesInfiniteQuery,
  useListTasksQuery,
  useUpdateTaskMutation,
} = onlineApi.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
  endpoints: builder => {
    const defineQuery = sendRequest =>
      builder.query({
        queryFn: createQueryFn(sendRequest),
        providesTags: TAGS,
      });
    const defineMutation = (sendRequest, options) =>
      builder.mutation({
        queryFn: createQueryFn(sendRequest),
        invalidatesTags: TAGS,
        ...options,
      });

    return {
      getTask: defineQuery(getTask),
      listOverlappingTasks: builder.query({
        queryFn: createQueryFn(listOverlappingTasks),
      }),
      listTasks: defineQuery(listAllTasks),
      listTaskPages: builder.infiniteQuery({
        queryFn: createQueryFn((api, { queryArg, pageParam }) =>
          listTaskPage(api, {
            ...queryArg,
            limit: PAGE_SIZE,
            cursor: pageParam,
          }),
        ),
        infiniteQueryOptions: CURSOR_PAGING,
        providesTags: TAGS,
      }),
      changeTaskStatus: defineMutation(changeTaskStatus),
      createTask: defineMutation(createTask),
      deleteTask: defineMutation(deleteTask),
      updateTask: defineMutation(updateTask, {
        onQueryStarted: applyOptimisticUpdate,
      }),
    };
  },
});

export const invalidateTaskQueries = () => onlineApi.util.invalidateTags(TAGS);

// The panel's on-demand events. The server does not know them, so they are added to its responses.
import { v4 as generateUuid } from 'uuid';
import { applyReadReceipt, countUnread } from '../../src/domain/notifications';
import { selectCachedItems } from '../../src/store/cachesSlice';
import { selectUser } from '../../src/store/sessionSlice';
import pushChannel from './pushChannel';

const panelChannel = new BroadcastChannel('waypost-push-events');
let notifications = [];

/** Called by the panel, which runs in another window than the app. */
export const requestPushEvent = kind => panelChannel.postMessage(kind);

/** Uses one of the user's tasks, if there is any, so that a tap has something to open. */
const describeSubject = (kind, state) => {
  if (kind === 'reportReady') {
    const [template] = selectCachedItems(state, 'templates');
    return {
      title: template?.name ?? 'Sample form',
      subjectId: generateUuid(),
      details: { format: 'pdf' },
    };
  }

  const task = selectCachedItems(state, 'tasks').find(
    ({ status }) => status === 'planned',
  );
  return {
    title: task?.title ?? 'Sample task',
    subjectId: task?.id ?? generateUuid(),
    details: { start: task?.start ?? new Date().toISOString() },
  };
};

export const receivePushEvents = store => {
  store.subscribe(() => {
    if (!selectUser(store.getState())) {
      notifications = [];
    }
  });

  panelChannel.addEventListener('message', ({ data: kind }) => {
    const notification = {
      id: generateUuid(),
      kind,
      createdAt: new Date().toISOString(),
      readAt: null,
      ...describeSubject(kind, store.getState()),
    };
    notifications = [notification, ...notifications];
    pushChannel.emitMessage();
  });
};

/** Wraps an axios adapter. */
export const addSimulatedNotifications = sendRequest => async config => {
  if (notifications.length === 0 || !config.url.startsWith('/notifications')) {
    return sendRequest(config);
  }

  config.headers.delete('If-None-Match');
  const response = await sendRequest(config);
  const body = JSON.parse(response.data);

  if (config.method === 'post') {
    notifications = applyReadReceipt(notifications, JSON.parse(config.data));
  } else if (!config.params?.cursor) {
    body.items = [...notifications, ...body.items].sort((first, second) =>
      second.createdAt.localeCompare(first.createdAt),
    );
  }
  body.unreadCount += countUnread(notifications);
  return { ...response, headers: {}, data: body };
};

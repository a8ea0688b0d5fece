import { fetchIfChanged, getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{ etag: string, data: Schemas['NotificationPage'] } | null>} */
export const fetchNotifications = (api, { etag }) =>
  fetchIfChanged(api, { url: '/notifications', etag });

/** @returns {Promise<Schemas['NotificationPage']>} */
export const listNotifications = async (api, { cursor }) =>
  getBodyWith('items', await api.get('/notifications', { params: { cursor } }));

/**
 * @param {Schemas['ReadReceipt']} receipt
 * @returns {Promise<Schemas['UnreadCount']>}
 */
export const sendReadReceipt = async (api, receipt) =>
  getBodyWith('unreadCount', await api.post('/notifications/read', receipt));

import { createSelector } from '@reduxjs/toolkit';
import {
  applyReadReceipt,
  countUnread,
  EMPTY_RECEIPT,
} from '../../domain/notifications';
import { selectCachedData, selectCachedItems } from '../cachesSlice';
import { selectPreferences } from '../preferencesSlice';

const DEFAULT_REMINDER_MINUTES = 15;

const selectServerNotifications = state =>
  selectCachedItems(state, 'notifications');

/** What was read on this phone and has not reached the server yet. */
export const selectPendingReceipt = state =>
  selectCachedData(state, 'pendingReadReceipt') ?? EMPTY_RECEIPT;

/** The latest page of notifications, newest first. */
export const selectNotifications = createSelector(
  [selectServerNotifications, selectPendingReceipt],
  applyReadReceipt,
);

export const selectOlderNotificationsCursor = state =>
  selectCachedData(state, 'notifications')?.nextCursor;

export const selectUnreadCount = state => {
  const page = selectCachedData(state, 'notifications');
  const olderUnreadCount =
    page && !selectPendingReceipt(state).createdUntil
      ? page.unreadCount - countUnread(page.items)
      : 0;
  return (
    countUnread(selectNotifications(state)) + Math.max(0, olderUnreadCount)
  );
};

/** How long before a task's start its reminder shows. 0 turns reminders off. */
export const selectReminderMinutes = state =>
  selectPreferences(state).reminderMinutes ?? DEFAULT_REMINDER_MINUTES;

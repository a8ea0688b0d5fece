/** A read receipt covers the notifications in `ids`, and all that were created up to `createdUntil`. */
export const EMPTY_RECEIPT = { ids: [], createdUntil: null };

const isCovered = (notification, { ids, createdUntil }) =>
  ids.includes(notification.id) ||
  (createdUntil !== null &&
    Date.parse(notification.createdAt) <= Date.parse(createdUntil));

export const isReportKind = kind =>
  ['reportReady', 'reportFailed'].includes(kind);

export const isUnread = notification => notification.readAt === null;

export const countUnread = notifications =>
  notifications.filter(isUnread).length;

export const applyReadReceipt = (notifications, receipt) =>
  notifications.map(notification =>
    isUnread(notification) && isCovered(notification, receipt)
      ? { ...notification, readAt: new Date().toISOString() }
      : notification,
  );

export const mergeReceipts = (earlier, later) => ({
  ids: [...new Set([...earlier.ids, ...later.ids])],
  createdUntil: later.createdUntil ?? earlier.createdUntil,
});

/** What remains of `receipt` after the server has acknowledged `sent`. */
export const subtractReceipt = (receipt, sent) => ({
  ids: receipt.ids.filter(id => !sent.ids.includes(id)),
  createdUntil:
    receipt.createdUntil === sent.createdUntil ? null : receipt.createdUntil,
});

export const isReceiptEmpty = ({ ids, createdUntil }) =>
  ids.length === 0 && createdUntil === null;

export const NOTIFICATION_RESOURCES = [];

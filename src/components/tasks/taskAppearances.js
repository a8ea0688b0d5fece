/** By display status. Each has its own icon, so that colour is never the only signal. */
export const TASK_APPEARANCES = {
  cancelled: { icon: 'cancel', tone: 'textMuted' },
  done: { icon: 'check', tone: 'success' },
  donePending: { icon: 'cloud-upload-outline', tone: 'success' },
  inProgress: { icon: 'progress-clock', tone: 'warning' },
  overdue: { icon: 'alert-circle-outline', tone: 'error' },
  planned: { icon: 'calendar-blank-outline', tone: 'accent' },
};

import moment from 'moment';

/** "0:42". */
export const formatDuration = seconds =>
  moment.utc(Math.round(seconds) * 1000).format('m:ss');

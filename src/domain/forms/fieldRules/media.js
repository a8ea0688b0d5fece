import AnswerError from '../AnswerError';

export const MAX_VIDEO_SECONDS = 60;
// A recorder that is stopped at the limit writes a few more frames.
const VIDEO_TOLERANCE_SECONDS = 1;

export const isVideoTooLong = durationSeconds =>
  durationSeconds > MAX_VIDEO_SECONDS + VIDEO_TOLERANCE_SECONDS;

export const parseMediaItems = (rawValue, field) => {
  if (Array.isArray(rawValue) && rawValue.length > field.maxCount) {
    throw new AnswerError('too_many_items');
  }
  if (!Array.isArray(rawValue) || !rawValue.every(item => item?.mediaId)) {
    throw new AnswerError('invalid_value');
  }
  if (rawValue.some(item => isVideoTooLong(item.durationSeconds))) {
    throw new AnswerError('video_too_long');
  }
  return rawValue;
};

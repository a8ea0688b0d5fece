import AnswerError from '../AnswerError';

export const isValidPosition = ({ lat, lng }) =>
  Number.isFinite(lat) &&
  Number.isFinite(lng) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180;

export const parseLocation = rawValue => {
  if (!isValidPosition(rawValue)) {
    throw new AnswerError('invalid_value');
  }
  return rawValue;
};

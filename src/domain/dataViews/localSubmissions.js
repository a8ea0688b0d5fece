import { buildLayout, listAnswers } from '../forms/layout';
import { calculateScore, findLocation } from '../forms/summary';
import { clampDay, getDayInZone } from './dayRanges';

// The server's data view queries, for the submissions on the phone.

export const UNSENT_STATUSES = ['queued', 'failed'];

/** Adds what the server derives from a local record. An unreadable `version` is undefined. */
export const summarizeRecord = (record, version, author) => {
  const answers = listAnswers(
    buildLayout(version?.fields ?? []),
    record.values,
  );
  const location = findLocation(answers);

  return {
    ...record,
    authorId: author.id,
    authorName: author.displayName,
    score: calculateScore(answers),
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
    withheldFieldIds: [],
  };
};

const isInBounds = ({ lat, lng }, { south, north, west, east }) => {
  const isInLongitudeRange =
    west > east ? lng >= west || lng <= east : lng >= west && lng <= east;
  return lat !== null && lat >= south && lat <= north && isInLongitudeRange;
};

export const filterSubmissions = (submissions, filters, timeZone) =>
  submissions.filter(submission => {
    const day = getDayInZone(submission.createdAt, timeZone);
    const matchesAttribute = name =>
      !filters[name] || submission[name] === filters[name];

    return (
      ['templateId', 'authorId', 'status'].every(matchesAttribute) &&
      clampDay(day, filters) === day &&
      (!filters.bounds || isInBounds(submission, filters.bounds))
    );
  });

export const countByDay = (submissions, timeZone) => {
  const countsByDay = {};
  for (const { createdAt } of submissions) {
    const day = getDayInZone(createdAt, timeZone);
    countsByDay[day] = (countsByDay[day] ?? 0) + 1;
  }
  return Object.entries(countsByDay).map(([day, count]) => ({ day, count }));
};

/** One cluster per submission that has a position. */
export const listClusters = submissions =>
  submissions
    .filter(({ lat }) => lat !== null)
    .map(({ lat, lng }) => ({
      count: 1,
      lat,
      lng,
      bounds: { south: lat, north: lat, west: lng, east: lng },
    }));

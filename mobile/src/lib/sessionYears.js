import { getWestAfricaClock } from './dates';

const SESSION_START_MONTH_INDEX = 8;

/** Lists `count` sessions, newest first, from the current one. A session starts in September. */
export function listSessionYears(count) {
  const clock = getWestAfricaClock();
  const startYear = clock.year() - (clock.month() < SESSION_START_MONTH_INDEX ? 1 : 0);
  return Array.from(
    { length: count },
    (_, index) => `${startYear - index}/${startYear - index + 1}`,
  );
}

export function compareByNewestSession(a, b) {
  return Number.parseInt(b.sessionYear, 10) - Number.parseInt(a.sessionYear, 10);
}

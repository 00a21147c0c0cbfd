import { formatCount, joinDetails } from './format';
import { MAX_REQUEST_BODY_LENGTH } from './formLimits';
import { MATERIAL_TYPES } from './materials';

export const REQUEST_STATES = [
  { value: 'open', label: 'Open', tone: 'primary' },
  { value: 'fulfilled', label: 'Fulfilled', tone: 'success' },
  { value: 'closed', label: 'Closed', tone: 'muted' },
];

/** Formats as "CSC 201 · 2022/2023" or "CSC 201 · any session". */
export function formatRequestTitle({ courseCode, year }) {
  return joinDetails(courseCode, year ?? 'any session');
}

/** Formats as "2 replies · 1 solution", without the counts that are zero. */
export function formatRequestActivity({ replyCount, solutionCount }) {
  const counts = joinDetails(
    replyCount > 0 && formatCount(replyCount, 'reply', 'replies'),
    solutionCount > 0 && formatCount(solutionCount, 'solution'),
  );
  return counts || 'No replies yet';
}

/** Takes a page of `GET /requests`. `openRequestCount` is null for a guest. */
export function formatOpenRequestCount({ openRequestCount, openRequestLimit }) {
  if (!openRequestCount) {
    return 'Another student may have it';
  }
  const verb = openRequestCount === 1 ? 'is' : 'are';
  return `${openRequestCount} of your ${openRequestLimit} requests ${verb} open`;
}

/** Converts route parameters, which can come from a deep link, to the request form's values. */
export function parseRequestPrefill({ courseCode, type, sessionYear, body = '' }) {
  return {
    courseCode: courseCode || null,
    type: MATERIAL_TYPES.some(({ value }) => value === type) ? type : 'past_question',
    sessionYear: sessionYear || null,
    body: [...String(body)].slice(0, MAX_REQUEST_BODY_LENGTH).join(''),
  };
}

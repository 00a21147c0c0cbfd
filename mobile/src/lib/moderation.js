import { describeDocument } from './documents';
import { formatNaira, joinDetails } from './format';
import { REPORT_TARGETS } from './reports';

/** `countName` is a field of the queue's `counts`. */
export const ITEM_KINDS = [
  { value: 'material', countName: 'material', label: 'Upload', tabLabel: 'Uploads' },
  { value: 'solution', countName: 'solution', label: 'Solution', tabLabel: 'Solutions' },
  { value: 'answer_key', countName: 'answerKey', label: 'Official key', tabLabel: 'Keys' },
  { value: 'report', countName: 'report', label: 'Report', tabLabel: 'Reports' },
  {
    value: 'course_suggestion',
    countName: 'courseSuggestion',
    label: 'Suggested course',
    tabLabel: 'Courses',
  },
];

export function sumQueueCounts(counts) {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}

export function formatItemKind({ kind, report, isReplacement }) {
  if (report) {
    return `Reported ${REPORT_TARGETS[report.targetType].noun}`;
  }
  return isReplacement ? 'Replacement key' : ITEM_KINDS.find(({ value }) => value === kind).label;
}

/** Returns the submitted or reported document of a queue item, or null if it has none. */
export function getItemDocument({ material, solution, answerKey }) {
  if (answerKey) {
    return { ...answerKey, material, kind: 'key' };
  }
  if (solution) {
    return { ...solution, kind: 'solution' };
  }
  return material && { ...material, kind: 'material' };
}

/** Returns the `title` and `subtitle` of an item's row in the queue. */
export function describeItem(item) {
  const { report, post, user, courseSuggestion, answerKey } = item;
  if (courseSuggestion) {
    return { title: courseSuggestion.courseCode, subtitle: courseSuggestion.title };
  }
  if (post || user) {
    const title = post?.authorName ?? user.displayName ?? 'Unnamed student';
    return { title, subtitle: report.reason };
  }
  const { title, kindLabel, sessionYear } = describeDocument(getItemDocument(item));
  const price = answerKey && formatNaira(answerKey.priceNaira);
  return { title, subtitle: report?.reason ?? joinDetails(kindLabel, sessionYear, price) };
}

export function isAwaitingDecision(item) {
  const ticket = item.report ?? item.courseSuggestion;
  return ticket ? ticket.state === 'open' : getItemDocument(item).status === 'pending';
}

/** Returns the queue item after `currentItem`, wrapping around to any that were skipped. */
export function findNextItem(queueItems, currentItem) {
  const otherItems = queueItems.filter(({ id }) => id !== currentItem.id);
  const currentTime = Date.parse(currentItem.createdAt);
  return otherItems.find(({ createdAt }) => Date.parse(createdAt) >= currentTime) ?? otherItems[0];
}

/** Returns the form values that a moderator can correct. A material's solution has none. */
export function getEditableValues(document) {
  const { kind, title, type, course, sessionYear, materialId, priceNaira } = document;
  if (kind === 'key') {
    return { priceNaira: String(priceNaira) };
  }
  if (kind === 'material') {
    return { title, type, courseCode: course.code, sessionYear };
  }
  return materialId ? null : { courseCode: course.code, sessionYear };
}

import { MATERIAL_TYPES } from './materials';
import { compareByNewestSession, listSessionYears } from './sessionYears';

const RECENT_SESSION_COUNT = 5;

/** Excludes the current session: its exam may not have been written yet. */
function listMissingSessionRows(pastQuestionRows) {
  return listSessionYears(RECENT_SESSION_COUNT + 1)
    .slice(1)
    .filter((sessionYear) => !pastQuestionRows.some((row) => row.sessionYear === sessionYear))
    .map((sessionYear) => ({ id: sessionYear, kind: 'missingSession', sessionYear }));
}

function listMaterialRows(course, type) {
  const rows = course.materials
    .filter((material) => material.type === type)
    .map((material) => ({ ...material, kind: 'material' }));
  if (type !== 'past_question') {
    return rows;
  }
  return [...rows, ...listMissingSessionRows(rows)].sort(compareByNewestSession);
}

/**
 * Flattens a course page into `{item, sectionTitle, isFirst, isLast}` rows. `item.kind` is
 * `material`, `solution` or `missingSession`.
 */
export function listCourseRows(course) {
  const sections = [
    ...MATERIAL_TYPES.map(({ value, pluralLabel }) => ({
      title: value === 'past_question' ? 'Past questions by session' : pluralLabel,
      items: listMaterialRows(course, value),
    })),
    {
      title: 'Student solutions',
      items: course.solutions.map((solution) => ({ ...solution, kind: 'solution' })),
    },
  ];
  return sections.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      item,
      sectionTitle: title,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );
}

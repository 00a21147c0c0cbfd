import { formatMaterialType } from './materials';
import { compareByNewestSession } from './sessionYears';
import { foldText } from './text';

// Letters and digits are separate tokens, so "csc201", "CSC 201" and "Csc-201" are equal.
const TOKEN_PATTERN = /\p{L}+|\d+(?:\.\d+)?/gu;
const SESSION_PATTERN = /\b((?:19|20)\d\d)\s*[/-]\s*(?:\d\d){1,2}\b/;
const TYPE_SYNONYMS = {
  past_question: 'pq exams examinations papers and answers marking scheme',
  note: 'handouts',
};

function tokenizeText(text) {
  return foldText(text).match(TOKEN_PATTERN) ?? [];
}

function hasEveryToken(text, queryTokens) {
  const tokens = tokenizeText(text);
  return queryTokens.every((queryToken) => tokens.some((token) => token.startsWith(queryToken)));
}

function removeUniversityNames(tokens, university) {
  const names = university ? [university.name, university.formerName, ...university.aliases] : [];
  const phrase = names.reduce(
    (text, name) => text.replace(` ${tokenizeText(name).join(' ')} `, ' '),
    ` ${tokens.join(' ')} `,
  );
  return tokenizeText(phrase);
}

function getCourseText(course) {
  return [course.code, ...course.formerCodes, course.title].join(' ');
}

function getMaterialText({ course, title, type }) {
  const typeText = `${formatMaterialType(type)}s ${TYPE_SYNONYMS[type] ?? ''}`;
  return [getCourseText(course), title, typeText].join(' ');
}

function matchesCourseFilters(course, { faculty, department, level }) {
  return (
    (!faculty || course.facultyId === faculty || course.isGeneral) &&
    (!department || course.departmentId === department) &&
    (!level || course.level === level)
  );
}

function matchesMaterialFilters(material, filters) {
  return (
    matchesCourseFilters(material.course, filters) &&
    (!filters.course || material.course.code === filters.course) &&
    (!filters.type || material.type === filters.type)
  );
}

/** Finds materials that match the filters and every word of `text`, newest session first. */
export function searchMaterialsOffline(materials, text, filters, university) {
  const sessionStartYear = text.match(SESSION_PATTERN)?.[1] ?? '';
  const tokens = removeUniversityNames(
    tokenizeText(text.replace(SESSION_PATTERN, ' ')),
    university,
  );
  // A session matches only a whole year, so that "csc 2" does not find CSC 101 of 2023/2024.
  const hasYearToken = tokens.some((token) => /^\d{4}$/.test(token));
  return materials
    .filter((material) => matchesMaterialFilters(material, filters))
    .filter((material) => material.sessionYear.startsWith(sessionStartYear))
    .filter((material) =>
      hasEveryToken(
        `${getMaterialText(material)} ${hasYearToken ? material.sessionYear : ''}`,
        tokens,
      ),
    )
    .sort(compareByNewestSession);
}

/** Finds the distinct courses of `materials` that match the filters and every word of `text`. */
export function searchCoursesOffline(materials, text, filters) {
  const coursesById = new Map(materials.map(({ course }) => [course.id, course]));
  return [...coursesById.values()].filter(
    (course) =>
      matchesCourseFilters(course, filters) &&
      hasEveryToken(getCourseText(course), tokenizeText(text)),
  );
}

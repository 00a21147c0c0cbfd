import { formatCount, joinDetails } from './format';

export const MATERIAL_TYPES = [
  { value: 'past_question', label: 'Past question', pluralLabel: 'Past questions' },
  { value: 'note', label: 'Note', pluralLabel: 'Notes' },
  { value: 'test', label: 'Test', pluralLabel: 'Tests' },
  { value: 'assignment', label: 'Assignment', pluralLabel: 'Assignments' },
  { value: 'official_doc', label: 'Official document', pluralLabel: 'Official documents' },
];

export function formatMaterialType(type) {
  return MATERIAL_TYPES.find(({ value }) => value === type).label;
}

export function formatLevel(level) {
  return `${level} level`;
}

/** Formats as "CSC 201 · Data Structures". */
export function formatMaterialTitle(material) {
  return joinDetails(material.course.code, material.title);
}

/** Formats as "Past question · 2023/2024 · 4 pages". */
export function formatMaterialSummary(material) {
  return joinDetails(
    formatMaterialType(material.type),
    material.sessionYear,
    formatCount(material.pageCount, 'page'),
  );
}

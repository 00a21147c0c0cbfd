import { formatLevel } from '../../lib/materials';
import { listSessionYears } from '../../lib/sessionYears';
import { useFaculties } from '../../queries/university';

const DEFAULT_LEVELS = [100, 200, 300, 400, 500];
const SESSION_OPTION_COUNT = 30;

function convertToOption({ id, name }) {
  return { value: id, label: name };
}

/** Returns select options. With `facultyId`, the departments are that faculty's. */
export function useCatalogueOptions(facultyId) {
  const { data, error, refetch } = useFaculties();
  const faculties = data?.items ?? [];
  const departments = faculties
    .filter((faculty) => !facultyId || faculty.id === facultyId)
    .flatMap((faculty) => faculty.departments);
  return {
    facultyOptions: faculties.map(convertToOption),
    departmentOptions: departments.map(convertToOption),
    levelOptions: (data?.levels ?? DEFAULT_LEVELS).map((level) => ({
      value: level,
      label: formatLevel(level),
    })),
    loadError: data ? null : error,
    reloadOptions: refetch,
  };
}

export function listSessionOptions() {
  return listSessionYears(SESSION_OPTION_COUNT).map((value) => ({ value, label: value }));
}

/** Puts an option that clears the selection before `options`. */
export function addEmptyOption(label, options) {
  return [{ value: null, label }, ...options];
}

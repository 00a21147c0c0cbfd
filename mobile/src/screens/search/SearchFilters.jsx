import { addEmptyOption, useCatalogueOptions } from '../../components/forms/catalogueOptions';
import { useCourseDropdown } from '../../components/forms/useCourseDropdown';
import { RetryBanner } from '../../components/QueryStates';
import { MATERIAL_TYPES } from '../../lib/materials';
import { ChipRow, SelectChip } from '../../ui';

/** `onChange` receives the filters that changed. */
export function SearchFilters({ filters, onChange }) {
  const { facultyOptions, departmentOptions, levelOptions, loadError, reloadOptions } =
    useCatalogueOptions(filters.faculty);
  const optionsStatus = loadError && <RetryBanner error={loadError} onRetry={reloadOptions} />;
  const courseDropdown = useCourseDropdown({
    filters: { faculty: filters.faculty, department: filters.department, level: filters.level },
    emptyOptionLabel: 'All courses',
  });
  return (
    <ChipRow>
      <SelectChip
        label="Faculty"
        options={addEmptyOption('All faculties', facultyOptions)}
        status={optionsStatus}
        value={filters.faculty}
        onChange={(faculty) => onChange({ faculty, department: null })}
      />
      <SelectChip
        label="Level"
        options={addEmptyOption('All levels', levelOptions)}
        value={filters.level}
        onChange={(level) => onChange({ level })}
      />
      <SelectChip
        label="Department"
        options={addEmptyOption('All departments', departmentOptions)}
        status={optionsStatus}
        value={filters.department}
        onChange={(department) => onChange({ department })}
      />
      <SelectChip
        {...courseDropdown}
        label="Course"
        value={filters.course}
        valueLabel={filters.course}
        onChange={(course) => onChange({ course })}
      />
      <SelectChip
        label="Type"
        options={addEmptyOption('All types', MATERIAL_TYPES)}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
    </ChipRow>
  );
}

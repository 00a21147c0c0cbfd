import { addEmptyOption, useCatalogueOptions } from './catalogueOptions';
import { Select } from '../../ui';
import { RetryBanner } from '../QueryStates';

/** Edits `value`, the student's `{faculty, level}`. */
export function StudyFields({ value, onChange }) {
  const { facultyOptions, levelOptions, loadError, reloadOptions } = useCatalogueOptions();
  return (
    <>
      <Select
        label="Faculty"
        placeholder="Choose your faculty"
        options={addEmptyOption('Not set', facultyOptions)}
        value={value.faculty}
        onChange={(faculty) => onChange({ ...value, faculty })}
      />
      {loadError && <RetryBanner error={loadError} onRetry={reloadOptions} />}
      <Select
        label="Level"
        placeholder="Choose your level"
        options={addEmptyOption('Not set', levelOptions)}
        value={value.level}
        onChange={(level) => onChange({ ...value, level })}
      />
    </>
  );
}

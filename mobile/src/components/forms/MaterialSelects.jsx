import { useWatch } from 'react-hook-form';

import { addEmptyOption, listSessionOptions } from './catalogueOptions';
import { FormSelect } from './FormFields';
import { useCourseDropdown } from './useCourseDropdown';
import { MATERIAL_TYPES } from '../../lib/materials';

/** Edits the required form field `courseCode`. */
export function CourseSelect({ control }) {
  return (
    <FormSelect
      {...useCourseDropdown()}
      control={control}
      name="courseCode"
      rules={{ required: 'Choose the course.' }}
      label="Course"
      placeholder="Choose a course"
      valueLabel={useWatch({ control, name: 'courseCode' })}
    />
  );
}

/** Edits the form field `type`. */
export function TypeSelect(selectProps) {
  return <FormSelect {...selectProps} name="type" label="Type" options={MATERIAL_TYPES} />;
}

/** Edits the form field `sessionYear`. With `emptyOptionLabel`, it can be cleared. */
export function SessionSelect({ control, emptyOptionLabel, ...selectProps }) {
  const options = listSessionOptions();
  return (
    <FormSelect
      {...selectProps}
      control={control}
      name="sessionYear"
      label="Session"
      placeholder={emptyOptionLabel}
      options={emptyOptionLabel ? addEmptyOption(emptyOptionLabel, options) : options}
      valueLabel={useWatch({ control, name: 'sessionYear' })}
    />
  );
}

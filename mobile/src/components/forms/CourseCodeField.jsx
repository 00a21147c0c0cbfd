import { FormTextField } from './FormFields';
import { MAX_COURSE_CODE_LENGTH } from '../../lib/formLimits';

/** Edits the required code of a course that is not in the catalogue yet. */
export function CourseCodeField(fieldProps) {
  return (
    <FormTextField
      {...fieldProps}
      rules={{ validate: (code) => code.trim() !== '' || 'Enter the course code.' }}
      label="Course code"
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_COURSE_CODE_LENGTH}
    />
  );
}

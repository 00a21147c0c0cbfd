import { FormTextField } from '../../components/forms/FormFields';
import { MAX_TITLE_LENGTH } from '../../lib/formLimits';

/** Edits the required form field `title` of a material or a course. */
export function TitleField({ control }) {
  return (
    <FormTextField
      control={control}
      name="title"
      rules={{ validate: (title) => title.trim() !== '' || 'Enter the title.' }}
      label="Title"
      maxLength={MAX_TITLE_LENGTH}
    />
  );
}

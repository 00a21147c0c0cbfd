import { FormTextField } from './FormFields';
import { MAX_DISPLAY_NAME_LENGTH } from '../../lib/formLimits';

export function DisplayNameField({ control }) {
  return (
    <FormTextField
      control={control}
      name="displayName"
      rules={{ validate: (name) => name.trim() !== '' || 'Enter the name you want others to see.' }}
      label="Display name"
      hint="Shown on your uploads, requests and replies."
      autoCapitalize="words"
      autoComplete="name"
      maxLength={MAX_DISPLAY_NAME_LENGTH}
    />
  );
}

import { useForm } from 'react-hook-form';

import { MAX_COLLECTION_NAME_LENGTH } from '../../lib/collections';
import { getErrorText } from '../../lib/errorText';
import { FormTextField } from '../forms/FormFields';

/** Returns `{nameField, submitName}`. The field displays the error that `saveName` throws. */
export function useCollectionNameForm(initialName, saveName) {
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { name: initialName },
  });

  const submitName = handleSubmit(({ name }) => {
    try {
      saveName(name);
      reset();
    } catch (error) {
      setError('name', { message: getErrorText(error) });
    }
  });

  const nameField = (
    <FormTextField
      control={control}
      name="name"
      label="Collection name"
      placeholder="First semester exams"
      hint={`Up to ${MAX_COLLECTION_NAME_LENGTH} characters.`}
      autoFocus
      enterKeyHint="done"
      onSubmitEditing={() => submitName()}
    />
  );
  return { nameField, submitName };
}

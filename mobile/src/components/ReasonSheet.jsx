import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from './FormFields';
import { getErrorText } from '../lib/errorText';
import { Button, InlineMessage, Radio, Sheet, Text } from '../ui';

const OTHER_REASON = 'Something else';
// Leaves room for a common reason within the server's limit of 500 characters.
const MAX_DETAILS_LENGTH = 400;

function joinReason({ commonReason, details }) {
  return [commonReason !== OTHER_REASON && commonReason, details.trim()].filter(Boolean).join('. ');
}

function validateReason(_, values) {
  return joinReason(values) !== '' || 'Choose a reason, or write your own.';
}

/**
 * Asks for one of `reasons`, free text or both, and calls `onSubmit(reason)` with them joined.
 * `mutation` supplies the busy and error states. `successContent` replaces the form once it succeeds.
 */
export function ReasonSheet({
  title,
  message,
  reasons,
  submitLabel,
  submitVariant = 'destructive',
  mutation,
  successContent,
  onSubmit,
  onClose,
}) {
  const { control, handleSubmit } = useForm({ defaultValues: { commonReason: null, details: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'commonReason',
    rules: { validate: validateReason },
  });

  if (mutation.isSuccess && successContent) {
    return (
      <Sheet title={title} onClose={onClose}>
        {successContent}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <InlineMessage text={fieldState.error?.message ?? getErrorText(mutation.error)} />
          <Button
            label={submitLabel}
            variant={submitVariant}
            isBusy={mutation.isPending}
            onPress={handleSubmit((values) => onSubmit(joinReason(values)))}
          />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      <View role="radiogroup" aria-label="Reason">
        {[...reasons, OTHER_REASON].map((reason) => (
          <Radio
            key={reason}
            label={reason}
            isChecked={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="details"
        rules={{ deps: 'commonReason' }}
        label="Details"
        placeholder={field.value === OTHER_REASON ? 'Say what is wrong' : 'Optional'}
        multiline
        maxLength={MAX_DETAILS_LENGTH}
      />
    </Sheet>
  );
}

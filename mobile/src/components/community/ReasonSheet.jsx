import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { getErrorText } from '../../lib/errorText';
import { MAX_REASON_LENGTH } from '../../lib/formLimits';
import { Button, InlineMessage, Radio, Sheet, Text } from '../../ui';
import { FormTextField } from '../forms/FormFields';
import { useDraftForm } from '../forms/useDraftForm';

const OTHER_REASON = 'Something else';
const EMPTY_REASON = { commonReason: null, details: '' };
const MAX_COMMON_REASON_LENGTH = 100;
const MAX_DETAILS_LENGTH = MAX_REASON_LENGTH - MAX_COMMON_REASON_LENGTH;

function joinReason({ commonReason, details }) {
  return [commonReason !== OTHER_REASON && commonReason, details.trim()].filter(Boolean).join('. ');
}

function validateReason(_, values) {
  return joinReason(values) !== '' || 'Choose a reason, or write your own.';
}

/**
 * Asks for one of `reasons`, free text or both, and runs `mutation` with `variables` plus the
 * joined `reason`. `successContent` then replaces the form. An unsent reason is kept as a draft.
 */
export function ReasonSheet({
  title,
  message,
  reasons,
  submitLabel,
  submitVariant = 'destructive',
  draftName,
  mutation,
  variables,
  successContent,
  onSettled,
  onClose,
}) {
  const { control, handleSubmit, discardDraft } = useDraftForm(draftName, EMPTY_REASON);
  const { field, fieldState } = useController({
    control,
    name: 'commonReason',
    rules: { validate: validateReason },
  });

  function submitReason(values) {
    const reason = joinReason(values);
    mutation.mutate({ ...variables, reason }, { onSuccess: discardDraft, onSettled });
  }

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
            onPress={handleSubmit(submitReason)}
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

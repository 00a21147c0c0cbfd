import { router } from 'expo-router';
import { useController, useForm } from 'react-hook-form';

import { StepLayout } from './StepLayout';
import { DisplayNameField } from '../../components/forms/DisplayNameField';
import { useStudies } from '../../context';
import { getErrorText } from '../../lib/errorText';
import { updateProfile } from '../../operations/session';
import { useOperation } from '../../queries/useOperation';
import { Button, Checkbox, Column, InlineMessage, LinkButton, Row } from '../../ui';

export function NameStep() {
  const studies = useStudies();
  const profileUpdate = useOperation(updateProfile);
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: '', hasAcceptedTerms: false },
  });
  const terms = useController({
    control,
    name: 'hasAcceptedTerms',
    rules: { required: 'Tick the box to continue.' },
  });

  return (
    <StepLayout
      title="What should we call you?"
      description="One last step, and your account is ready."
      actions={
        <>
          <InlineMessage text={getErrorText(profileUpdate.error)} />
          <Button
            label="Finish"
            size="large"
            isBusy={profileUpdate.isPending}
            onPress={handleSubmit((values) => profileUpdate.mutate({ ...values, ...studies }))}
          />
        </>
      }
    >
      <DisplayNameField control={control} />
      <Column gap="xs">
        <Checkbox
          label="I accept the terms. I am 18 or older, or my parent or guardian has agreed."
          isChecked={terms.field.value}
          onChange={terms.field.onChange}
        />
        <InlineMessage text={terms.fieldState.error?.message} />
        <Row gap="lg" isWrapping>
          <LinkButton label="Read the terms" onPress={() => router.navigate('/legal/terms')} />
          <LinkButton label="Privacy notice" onPress={() => router.navigate('/legal/privacy')} />
        </Row>
      </Column>
    </StepLayout>
  );
}

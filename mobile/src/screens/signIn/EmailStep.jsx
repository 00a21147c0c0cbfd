import { StepLayout } from './StepLayout';
import { getErrorText } from '../../lib/errorText';
import { requestSignInCode } from '../../operations/signInCode';
import { useOperation } from '../../queries/useOperation';
import { Banner, Button, InlineMessage, TextField } from '../../ui';

export function EmailStep({ email, hasExpired, onChangeEmail, onCodeSent }) {
  const codeRequest = useOperation(requestSignInCode, {
    onSuccess: (resendTime) => onCodeSent(resendTime),
  });
  const errorText = getErrorText(codeRequest.error);
  const isEmailInvalid = codeRequest.error?.code === 'invalid_email';

  function submitEmail() {
    codeRequest.mutate(email);
  }

  return (
    <StepLayout
      title="Sign in"
      description="We'll email you a 6-digit code. If you're new, this creates your account."
      actions={
        <>
          <InlineMessage text={!isEmailInvalid && errorText} />
          <Button
            label="Send code"
            size="large"
            isBusy={codeRequest.isPending}
            onPress={submitEmail}
          />
        </>
      }
    >
      {hasExpired && <Banner text="You were signed out. Your library is still on this phone." />}
      <TextField
        label="Email address"
        placeholder="name@gmail.com"
        hint="Other students never see it."
        error={isEmailInvalid && errorText}
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={254}
      />
    </StepLayout>
  );
}

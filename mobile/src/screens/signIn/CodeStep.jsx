import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { StepLayout } from './StepLayout';
import { getErrorText } from '../../lib/errorText';
import { signIn } from '../../operations/session';
import { requestSignInCode } from '../../operations/signInCode';
import { useOperation } from '../../queries/useOperation';
import {
  Button,
  InlineMessage,
  LinkButton,
  Row,
  Text,
  TextField,
  useSuccessMessage,
} from '../../ui';

const CODE_LENGTH = 6;

function ResendButton({ resendTime, isBusy, onPress }) {
  const [currentTime, setCurrentTime] = useState(Date.now);
  const remainingSeconds = Math.ceil((resendTime - currentTime) / 1000);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  if (remainingSeconds > 0) {
    return <Text variant="small">Resend in {remainingSeconds} s</Text>;
  }
  return <LinkButton label="Resend code" isDisabled={isBusy} onPress={onPress} />;
}

export function CodeStep({ email, resendTime, onCodeSent, onChangeEmail }) {
  const [code, setCode] = useState('');
  const [successText, showSuccess] = useSuccessMessage();
  const verification = useOperation(signIn);
  const codeRequest = useOperation(requestSignInCode, {
    onSuccess: (nextResendTime) => {
      onCodeSent(nextResendTime);
      setCode('');
      verification.reset();
      showSuccess('We sent a new code.');
    },
  });

  // The field has no maxLength, which would cut a pasted "123 456" before the space is removed.
  function changeCode(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) {
      verification.mutate({ email, code: digits });
    }
  }

  return (
    <StepLayout
      title="Check your email"
      description={`Enter the code we sent to ${email}.`}
      actions={
        <Button
          label="Verify code"
          size="large"
          isDisabled={code.length < CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verification.mutate({ email, code })}
        />
      }
    >
      <TextField
        label="6-digit code"
        hint="It works for 10 minutes. Check your spam folder too."
        error={getErrorText(verification.error)}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.code}
      />
      <Row justify="space-between" gap="sm" isWrapping style={styles.links}>
        <ResendButton
          key={resendTime}
          resendTime={resendTime}
          isBusy={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email)}
        />
        <LinkButton label="Change email" onPress={onChangeEmail} />
      </Row>
      <InlineMessage text={getErrorText(codeRequest.error)} />
      <InlineMessage text={successText} tone="success" />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, fontWeight: '600', letterSpacing: 8 },
  links: { marginVertical: -10 },
});

import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';
import { useCurrentUser, useHasCompleteAccount } from '../../context';
import { goBack, goHome, Screen, StatusBarBackground } from '../../ui';

function SignInSteps({ hasExpired }) {
  const user = useCurrentUser();
  const [email, setEmail] = useState('');
  const [resendTime, setResendTime] = useState(null);
  if (user) {
    return <NameStep />;
  }
  if (resendTime === null) {
    return (
      <EmailStep
        email={email}
        hasExpired={hasExpired}
        onChangeEmail={setEmail}
        onCodeSent={setResendTime}
      />
    );
  }
  return (
    <CodeStep
      email={email.trim()}
      resendTime={resendTime}
      onCodeSent={setResendTime}
      onChangeEmail={() => setResendTime(null)}
    />
  );
}

/** The `reason` parameter is `welcome` (continue to Home), `expired` (a 401) or absent. */
export function SignInScreen() {
  const { reason } = useLocalSearchParams();
  const hasCompleteAccount = useHasCompleteAccount();

  useEffect(() => {
    if (!hasCompleteAccount) {
      return;
    }
    if (reason === 'welcome') {
      goHome();
    } else {
      goBack();
    }
  }, [hasCompleteAccount, reason]);

  return (
    <Screen statusBarStyle="light">
      <StatusBarBackground />
      {!hasCompleteAccount && <SignInSteps hasExpired={reason === 'expired'} />}
    </Screen>
  );
}

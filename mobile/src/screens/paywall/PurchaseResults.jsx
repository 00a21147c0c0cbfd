import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { PlusBenefits } from './PlusBenefits';
import { useSubscriptionCheck } from '../../components/billing/useSubscriptionCheck';
import { getErrorText } from '../../lib/errorText';
import { syncEntitlements } from '../../operations/entitlements';
import { useIsSubscriber } from '../../queries/entitlements';
import { useOperation } from '../../queries/useOperation';
import {
  Button,
  Card,
  EmptyState,
  goBack,
  InlineMessage,
  ScreenFooter,
  ScrollArea,
} from '../../ui';

function ResultLayout({ details, children, ...emptyStateProps }) {
  return (
    <>
      <ScrollArea>
        <View style={styles.content}>
          <EmptyState {...emptyStateProps} />
          {details}
        </View>
      </ScrollArea>
      <ScreenFooter>{children}</ScreenFooter>
    </>
  );
}

function describeSuccess(answerKey, isSubscriber) {
  if (isSubscriber) {
    return {
      title: 'You have Pastwise Plus',
      message: 'Manage or cancel it any time from your profile.',
      details: (
        <Card>
          <PlusBenefits />
        </Card>
      ),
    };
  }
  const { course, sessionYear } = answerKey.material;
  return {
    title: 'This key is yours',
    message: `The official key for ${course.code}, ${sessionYear} is unlocked. You'll also find it in your profile.`,
  };
}

export function SuccessResult({ answerKey }) {
  const content = describeSuccess(answerKey, useIsSubscriber());
  return (
    <ResultLayout {...content} icon={CircleCheck} tone="success">
      <Button label="Continue" size="large" onPress={goBack} />
    </ResultLayout>
  );
}

export function ProcessingResult() {
  const sync = useOperation(syncEntitlements);
  return (
    <ResultLayout
      icon={Clock}
      tone="pending"
      title="Your payment is processing"
      message="There's no need to pay again. It unlocks as soon as the store confirms it, even if you close Pastwise."
    >
      <InlineMessage text={getErrorText(sync.data?.error)} />
      {sync.data?.error === null && (
        <InlineMessage tone="pending" text="Not confirmed yet. We'll keep checking." />
      )}
      <Button label="Keep reading" size="large" onPress={goBack} />
      <Button label="Check now" variant="outlined" isBusy={sync.isPending} onPress={sync.mutate} />
    </ResultLayout>
  );
}

export function UnverifiedResult() {
  const { message, errorText, buttonProps } = useSubscriptionCheck();
  return (
    <ResultLayout icon={Clock} tone="pending" title="Confirm your subscription" message={message}>
      <InlineMessage text={errorText} />
      <Button {...buttonProps} size="large" />
      <Button label="Not now" variant="outlined" onPress={goBack} />
    </ResultLayout>
  );
}

const styles = StyleSheet.create({ content: { marginVertical: 'auto' } });

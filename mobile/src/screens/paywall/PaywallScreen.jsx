import { useLocalSearchParams } from 'expo-router';

import { Offer } from './Offer';
import { OfferPlaceholder } from './OfferPlaceholder';
import { ProcessingResult, SuccessResult, UnverifiedResult } from './PurchaseResults';
import { usePaywall } from './usePaywall';
import { useIsOnline } from '../../context';
import { useDocument } from '../../queries/documents';
import { useSubscriptionStatus } from '../../queries/entitlements';
import { Screen, StatusBarBackground } from '../../ui';

function Paywall({ answerKey, initialOption }) {
  const paywall = usePaywall(answerKey, initialOption);
  const subscriptionStatus = useSubscriptionStatus();
  const isOnline = useIsOnline();
  if (paywall.isGranted) {
    return <SuccessResult answerKey={answerKey} />;
  }
  if (paywall.isProcessing) {
    return <ProcessingResult />;
  }
  if (subscriptionStatus === 'unverified') {
    return <UnverifiedResult />;
  }
  if (!isOnline || !paywall.prices) {
    const { error, refetch } = paywall.pricesQuery;
    return <OfferPlaceholder answerKey={answerKey} error={error} onRetry={refetch} />;
  }
  return <Offer answerKey={answerKey} paywall={paywall} />;
}

function KeyPaywall({ answerKeyId, initialOption }) {
  const { data: answerKey, error, refetch } = useDocument({ kind: 'key', id: answerKeyId });
  if (!answerKey || error?.status === 404) {
    return <OfferPlaceholder error={error} onRetry={refetch} />;
  }
  return <Paywall answerKey={answerKey} initialOption={initialOption} />;
}

/** The `option` parameter preselects `key`, which needs `answerKeyId`, or `subscription`. */
export function PaywallScreen() {
  const { option, answerKeyId } = useLocalSearchParams();
  return (
    <Screen statusBarStyle="light">
      <StatusBarBackground />
      {answerKeyId ? (
        <KeyPaywall
          answerKeyId={answerKeyId}
          initialOption={option === 'key' ? 'key' : 'subscription'}
        />
      ) : (
        <Paywall initialOption="subscription" />
      )}
    </Screen>
  );
}

import { useAppStore, useCurrentUser } from '../../context';
import { getErrorText } from '../../lib/errorText';
import { Banner, LinkButton } from '../../ui';

/** Reports a payment that was rejected after it showed as processing. */
export function RejectedPurchaseBanner() {
  const user = useCurrentUser();
  const rejection = useAppStore('receipts', (state) => state.rejection);
  const setRejection = useAppStore('receipts', (state) => state.setRejection);
  if (rejection === null || rejection.userId !== user?.id) {
    return null;
  }
  return (
    <Banner
      tone="error"
      text={`Your last purchase didn't go through. ${getErrorText(rejection)}`}
      action={<LinkButton label="Dismiss" color="error" onPress={() => setRejection(null)} />}
    />
  );
}

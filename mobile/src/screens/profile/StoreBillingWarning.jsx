import ExternalLink from 'lucide-react-native/icons/external-link';

import { openSubscriptionSettings } from './openSubscriptionSettings';
import { STORE_NAMES } from '../../lib/billing';
import { useSubscription } from '../../queries/entitlements';
import { Banner, Button } from '../../ui';

/** Also warns after a lapse, because the store resumes billing when a failed payment recovers. */
export function StoreBillingWarning() {
  const subscription = useSubscription();
  if (subscription === null) {
    return (
      <Banner
        tone="muted"
        text="If you pay for Pastwise Plus, cancel it in the store first. Deleting your account doesn't stop the billing."
      />
    );
  }
  const storeName = STORE_NAMES[subscription.store];
  return (
    <>
      <Banner
        text={`Deleting your account doesn't cancel Pastwise Plus. Unless you cancel it first, ${storeName} keeps billing you.`}
      />
      <Button
        label={`Cancel in ${storeName}`}
        icon={ExternalLink}
        variant="outlined"
        onPress={() => openSubscriptionSettings(subscription.store)}
      />
    </>
  );
}

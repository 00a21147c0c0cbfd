import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { openSubscriptionSettings } from './openSubscriptionSettings';
import { OwnedKeyRow } from './OwnedKeyRow';
import { RejectedPurchaseBanner } from '../../components/billing/RejectedPurchaseBanner';
import { useRestorePurchases } from '../../components/billing/useRestorePurchases';
import { useAppStore, useIsOnline } from '../../context';
import { isBillingUnavailable, STORE_NAMES } from '../../lib/billing';
import { formatSubscriptionSummary } from '../../lib/entitlements';
import { formatCount } from '../../lib/format';
import { getPaywallHref } from '../../lib/routes';
import {
  useKeyEntitlements,
  useProcessingProductIds,
  useSubscription,
  useSubscriptionStatus,
} from '../../queries/entitlements';
import { usePrices } from '../../queries/products';
import { useEntitlementSync } from '../../queries/useEntitlementSync';
import { Badge, IconTile, InlineMessage, LinkButton, ListRow, RowCard, Spinner } from '../../ui';

const MAX_DISPLAYED_KEY_COUNT = 3;

function SubscriptionRow({ subscription }) {
  const status = useSubscriptionStatus();
  const verifiedTime = useAppStore('entitlements', (state) => state.verifiedTime);
  const stateProps =
    status === 'active'
      ? { trailing: <Badge label="Active" tone="success" /> }
      : { onPress: () => router.navigate(getPaywallHref('subscription')) };
  return (
    <ListRow
      {...stateProps}
      leading={<IconTile icon={Sparkles} />}
      title="Pastwise Plus"
      subtitle={formatSubscriptionSummary(subscription, { status, verifiedTime })}
    />
  );
}

function RestoreRow() {
  const { startRestore, isBusy, isDisabled, message } = useRestorePurchases();
  const isUnavailable = isBillingUnavailable(usePrices().error);
  const hint = useIsOnline()
    ? 'Get back what you already paid for'
    : 'Connect to restore purchases';
  return (
    <ListRow
      leading={<IconTile icon={RotateCcw} />}
      title="Restore purchases"
      subtitle={isUnavailable ? 'Not available in this version' : hint}
      trailing={isBusy ? <Spinner label="Restoring" /> : null}
      isDisabled={isDisabled || isUnavailable}
      onPress={startRestore}
    >
      {message && <InlineMessage {...message} />}
    </ListRow>
  );
}

function OwnedKeysCard() {
  const entitlements = useKeyEntitlements();
  if (entitlements.length === 0) {
    return null;
  }
  return (
    <RowCard
      title="Your official keys"
      action={
        entitlements.length > MAX_DISPLAYED_KEY_COUNT && (
          <LinkButton label="See all" onPress={() => router.navigate('/profile/keys')} />
        )
      }
    >
      {entitlements.slice(0, MAX_DISPLAYED_KEY_COUNT).map((entitlement) => (
        <OwnedKeyRow key={entitlement.id} entitlement={entitlement} />
      ))}
    </RowCard>
  );
}

export function PurchasesSection() {
  const subscription = useSubscription();
  const processingCount = useProcessingProductIds().length;
  useEntitlementSync();
  return (
    <>
      <RejectedPurchaseBanner />
      <RowCard title="Purchases">
        <SubscriptionRow subscription={subscription} />
        {processingCount > 0 && (
          <ListRow
            leading={<IconTile icon={Clock} tone="pending" />}
            title={`${formatCount(processingCount, 'payment')} processing`}
            subtitle="Unlocks as soon as the store confirms"
          />
        )}
        {subscription && (
          <ListRow
            leading={<IconTile icon={ExternalLink} />}
            title="Manage subscription"
            subtitle={`Change or cancel it in ${STORE_NAMES[subscription.store]}`}
            onPress={() => openSubscriptionSettings(subscription.store)}
          />
        )}
        <RestoreRow />
      </RowCard>
      <OwnedKeysCard />
    </>
  );
}

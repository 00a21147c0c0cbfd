import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';

import { SUBSCRIPTION_PRODUCT_ID } from '../../lib/billing';
import { getPaywallHref } from '../../lib/routes';
import { useProcessingProductIds } from '../../queries/entitlements';
import { usePrices } from '../../queries/products';
import { Button } from '../../ui';

function describeOffer(prices, productId, processingProductIds) {
  if (processingProductIds.includes(productId)) {
    return { option: 'key', label: 'Payment processing', icon: Clock };
  }
  if (processingProductIds.includes(SUBSCRIPTION_PRODUCT_ID)) {
    return { option: 'subscription', label: 'Payment processing', icon: Clock };
  }
  if (!productId || !prices) {
    return { option: 'key', label: 'Unlock key' };
  }
  return prices.key
    ? { option: 'key', label: `Unlock key for ${prices.key}` }
    : { option: 'subscription', label: 'Unlock with Pastwise Plus' };
}

/** Opens the paywall. It shows the store's price once `productId` and the price are known. */
export function UnlockKeyButton({ answerKeyId, productId, variant }) {
  const { data: prices } = usePrices(productId);
  const { option, ...buttonProps } = describeOffer(prices, productId, useProcessingProductIds());
  return (
    <Button
      {...buttonProps}
      variant={variant}
      onPress={() => router.navigate(getPaywallHref(option, answerKeyId))}
    />
  );
}

import { useState } from 'react';

import { useRestorePurchases } from '../../components/billing/useRestorePurchases';
import { useRequireAccount } from '../../components/useRequireAccount';
import { useDependencies } from '../../context';
import { SUBSCRIPTION_PRODUCT_ID } from '../../lib/billing';
import { purchaseProduct } from '../../operations/purchases';
import { useHasProduct, useProcessingProductIds } from '../../queries/entitlements';
import { usePrices } from '../../queries/products';
import { useOperation } from '../../queries/useOperation';

const PURCHASE_MUTATION_KEY = ['purchase'];

/** Returns `selectedOption`, or the other option when the store lacks its product. */
function resolveOption(selectedOption, prices) {
  if (!prices || prices[selectedOption] !== null) {
    return selectedOption;
  }
  return selectedOption === 'key' ? 'subscription' : 'key';
}

/** Holds the paywall's selection and purchase. `initialOption` is `key` or `subscription`. */
export function usePaywall(answerKey, initialOption) {
  const [selectedOption, setSelectedOption] = useState(initialOption);
  const { queryClient } = useDependencies();
  const requireAccount = useRequireAccount();
  const pricesQuery = usePrices(answerKey?.productId);
  const purchase = useOperation(purchaseProduct, { mutationKey: PURCHASE_MUTATION_KEY });
  const restoration = useRestorePurchases();
  const isBusy = purchase.isPending || restoration.isBusy;
  const productIds = { key: answerKey?.productId, subscription: SUBSCRIPTION_PRODUCT_ID };
  const option = resolveOption(selectedOption, pricesQuery.data);
  const hasQueuedReceipt = useProcessingProductIds().includes(productIds[option]);

  function selectOption(nextOption) {
    if (!isBusy) {
      purchase.reset();
      setSelectedOption(nextOption);
    }
  }

  // A second tap can arrive before the button renders as busy.
  function purchaseSelectedProduct() {
    if (queryClient.isMutating({ mutationKey: PURCHASE_MUTATION_KEY }) === 0) {
      purchase.mutate(productIds[option]);
    }
  }

  return {
    pricesQuery,
    prices: pricesQuery.data,
    option,
    selectOption,
    purchase,
    startPurchase: () => requireAccount(purchaseSelectedProduct),
    restoration,
    isGranted: useHasProduct(productIds[selectedOption]),
    isProcessing: purchase.data === 'deferred' || (hasQueuedReceipt && !isBusy),
  };
}

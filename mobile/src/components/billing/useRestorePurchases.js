import { useIsOnline } from '../../context';
import { getErrorText } from '../../lib/errorText';
import { formatCount } from '../../lib/format';
import { restorePurchases } from '../../operations/purchases';
import { useOperation } from '../../queries/useOperation';
import { useRequireAccount } from '../useRequireAccount';

function describeResult({ grantedCount, processingCount, error }) {
  const sentences = [
    grantedCount > 0 && `Restored ${formatCount(grantedCount, 'purchase')}.`,
    processingCount > 0 && `${formatCount(processingCount, 'payment')} still processing.`,
    getErrorText(error),
  ].filter(Boolean);
  if (sentences.length === 0) {
    return { tone: 'muted', text: "We found no purchases for this phone's store account." };
  }
  const tone = grantedCount > 0 ? 'success' : 'pending';
  return { tone: error ? 'error' : tone, text: sentences.join(' ') };
}

/** `startRestore` signs a guest in first. `message` is the props of an `InlineMessage`, or null. */
export function useRestorePurchases() {
  const requireAccount = useRequireAccount();
  const isOnline = useIsOnline();
  const { data, error, isPending, mutate } = useOperation(restorePurchases);
  const result = error ? { error } : data;
  return {
    startRestore: () => requireAccount(mutate),
    isBusy: isPending,
    isDisabled: isPending || !isOnline,
    message: result ? describeResult(result) : null,
  };
}

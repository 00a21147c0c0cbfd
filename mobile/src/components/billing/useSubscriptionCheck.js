import { router } from 'expo-router';

import { useCurrentUser } from '../../context';
import { getErrorText } from '../../lib/errorText';
import { syncEntitlements } from '../../operations/entitlements';
import { useOperation } from '../../queries/useOperation';

/** Returns the `{message, errorText, buttonProps}` of a prompt to verify the entitlements. */
export function useSubscriptionCheck(onChecked) {
  const sync = useOperation(syncEntitlements, { onSuccess: () => onChecked?.() });
  if (useCurrentUser() === null) {
    return {
      message: 'Sign in again to use what you paid for.',
      buttonProps: { label: 'Sign in', onPress: () => router.navigate('/sign-in') },
    };
  }
  return {
    message:
      'We need to check online that Pastwise Plus has renewed. Your downloaded keys are safe.',
    errorText: getErrorText(sync.data?.error),
    buttonProps: { label: 'Check now', isBusy: sync.isPending, onPress: sync.mutate },
  };
}

import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '../context';
import { isConnectionError } from '../lib/errors';
import { getErrorText } from '../lib/errorText';
import { Banner } from '../ui';
import { RetryBanner } from './PagedList';

/** Says why a screen shows saved data instead of the server's. */
export function SavedCopyBanner({ query: { error, refetch } }) {
  if (!useIsOnline() || isConnectionError(error)) {
    return <Banner icon={WifiOff} text="You're offline. Showing what's saved on this phone." />;
  }
  if (error?.status === 404) {
    return <Banner text={`${getErrorText(error)} Anything you saved stays on this phone.`} />;
  }
  return error && <RetryBanner error={error} onRetry={refetch} />;
}

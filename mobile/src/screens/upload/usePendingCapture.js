import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDependencies } from '../../context';
import { getResumableCaptureTarget } from '../../operations/uploadDrafts';

/** At launch, reopens the form whose camera or gallery was open when Android killed the app. */
export function usePendingCapture() {
  const dependencies = useDependencies();

  useEffect(() => {
    const captureTarget = getResumableCaptureTarget(dependencies);
    if (captureTarget) {
      router.navigate(captureTarget.href);
    }
  }, [dependencies]);
}

import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDependencies } from '../../context';
import { restoreUploadDrafts } from '../../operations/uploadDrafts';

/** At launch, reopens the form whose camera or gallery was open when Android killed the app. */
export function usePendingCapture() {
  const dependencies = useDependencies();

  useEffect(() => {
    restoreUploadDrafts(dependencies).then((captureTarget) => {
      if (captureTarget) {
        router.navigate(captureTarget.href);
      }
    });
  }, [dependencies]);
}

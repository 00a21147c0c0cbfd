import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { createUploadTarget } from '../../lib/uploads';

/** Returns the target that the route's parameters name. Its identity changes only with `href`. */
export function useUploadTarget(kind) {
  const routeTarget = createUploadTarget(kind, useLocalSearchParams());
  const [target, setTarget] = useState(routeTarget);
  if (target.href !== routeTarget.href) {
    setTarget(routeTarget);
  }
  return target;
}

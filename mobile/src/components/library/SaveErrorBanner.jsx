import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context';
import { listPersistedStores } from '../../stores/createStores';
import { Banner, LinkButton, spacing } from '../../ui';

function useHasSaveError(stores) {
  const subscribe = useCallback(
    (listener) => {
      const unsubscribeFunctions = stores.map((store) => store.subscribe(listener));
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [stores],
  );
  return useSyncExternalStore(subscribe, () => stores.some((store) => store.getState().saveError));
}

/** Reports a failed save of the store `storeName`, or of any store, with a retry. */
export function SaveErrorBanner({ storeName, hasGutters = true }) {
  const { stores } = useDependencies();
  const observedStores = useMemo(
    () => (storeName ? [stores[storeName]] : listPersistedStores(stores)),
    [stores, storeName],
  );
  if (!useHasSaveError(observedStores)) {
    return null;
  }
  const retrySaves = () => Promise.allSettled(observedStores.map((store) => store.flushStore()));
  return (
    <View style={hasGutters && styles.gutters}>
      <Banner
        tone="error"
        text="Your latest changes aren't saved. Free up space on your phone before you close Pastwise."
        action={<LinkButton label="Try again" color="error" onPress={retrySaves} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createStore } from 'zustand';

/** Reports online until the first network state arrives, so that launch does not wait for it. */
export function createNetwork() {
  const store = createStore(() => true);
  let hasReceivedEvent = false;

  function saveNetworkState({ isConnected }) {
    store.setState(isConnected !== false);
  }

  addNetworkStateListener((networkState) => {
    hasReceivedEvent = true;
    saveNetworkState(networkState);
  });
  getNetworkStateAsync().then((networkState) => {
    if (!hasReceivedEvent) {
      saveNetworkState(networkState);
    }
  });

  return { getIsOnline: store.getState, subscribe: store.subscribe };
}

import { createStore } from 'zustand/vanilla';

export function createFakeNetwork({ isOnline = true } = {}) {
  const store = createStore(() => isOnline);
  return {
    getIsOnline: store.getState,
    subscribe: store.subscribe,
    setIsOnline: (nextIsOnline) => store.setState(nextIsOnline),
  };
}

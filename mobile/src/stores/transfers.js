import { createStore } from 'zustand';

export function createTransfersStore() {
  return createStore(() => ({}));
}

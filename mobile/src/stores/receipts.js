import { createPersistedStore } from './createPersistedStore';

function omitIntent(intents, { userId, productId }) {
  return intents.filter((intent) => intent.userId !== userId || intent.productId !== productId);
}

function omitReceipt(queuedReceipts, { userId, receipt }) {
  return queuedReceipts.filter(
    (queued) => queued.userId !== userId || queued.receipt.token !== receipt.token,
  );
}

/**
 * Purchases that the server has not decided. They outlive sign-out, so each has a `userId`.
 *
 * - `intents`: `{userId, productId, createdAt}` for a started purchase that has no receipt yet.
 * - `queuedReceipts`: `{userId, receipt}` for a receipt to post.
 * - `rejection`: `{userId, code}` for the last receipt that was rejected on a background retry.
 */
export function createReceiptsStore(files) {
  return createPersistedStore({
    files,
    name: 'receipts',
    initialState: { intents: [], queuedReceipts: [], rejection: null },
    createActions: (set) => ({
      addIntent: (intent) =>
        set((state) => ({ intents: [...omitIntent(state.intents, intent), intent] })),
      removeIntent: (intent) => set((state) => ({ intents: omitIntent(state.intents, intent) })),

      /** Replaces the intent for the receipt's product in the same write. */
      enqueueReceipt: ({ userId, receipt }) =>
        set((state) => ({
          intents: omitIntent(state.intents, { userId, productId: receipt.productId }),
          queuedReceipts: [
            ...omitReceipt(state.queuedReceipts, { userId, receipt }),
            { userId, receipt },
          ],
        })),
      removeReceipt: (queuedReceipt) =>
        set((state) => ({ queuedReceipts: omitReceipt(state.queuedReceipts, queuedReceipt) })),

      setRejection: (rejection) => set({ rejection }),
      removeUserPurchases: (userId) =>
        set(({ intents, queuedReceipts, rejection }) => ({
          intents: intents.filter((intent) => intent.userId !== userId),
          queuedReceipts: queuedReceipts.filter((queued) => queued.userId !== userId),
          rejection: rejection?.userId === userId ? null : rejection,
        })),
    }),
  });
}

export function selectQueuedReceipts({ queuedReceipts }, userId) {
  return queuedReceipts.filter((queuedReceipt) => queuedReceipt.userId === userId);
}

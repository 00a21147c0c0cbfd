/** @typedef {import('../schema').components['schemas']} Schemas */

export function createBillingEndpoints(sendRequest) {
  return {
    /** @returns {Promise<Schemas['EntitlementPage']>} */
    listEntitlements: () => sendRequest('GET', '/entitlements'),

    /**
     * @param {Schemas['Receipt']} receipt
     * @returns {Promise<Schemas['VerifyReceiptResponse']>}
     */
    verifyReceipt: (receipt) => sendRequest('POST', '/entitlements/verify', { data: { receipt } }),
  };
}

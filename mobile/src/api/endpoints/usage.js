/** @typedef {import('../schema').components['schemas']} Schemas */
/** @typedef {import('../schema').operations} Operations */

export function createUsageEndpoints(sendRequest) {
  return {
    /** @returns {Promise<Schemas['UsageResponse']>} */
    getUsage: () => sendRequest('GET', '/usage'),

    /** @returns {Promise<Schemas['UsageResponse']>} */
    recordOpen: (materialId) => sendRequest('POST', '/usage/open', { data: { materialId } }),

    /** @returns {Promise<Schemas['UsageResponse']>} */
    recordDownload: (materialId) =>
      sendRequest('POST', '/usage/download', { data: { materialId } }),

    /**
     * @param {Operations['list_trending_materials']['parameters']['query']} params
     * @returns {Promise<Schemas['Page_MaterialResponse_']>}
     */
    listTrendingMaterials: (params) => sendRequest('GET', '/trending', { params }),
  };
}

import { encodePath } from '../encodePath';

/** @typedef {import('../schema').components['schemas']} Schemas */

export function createAccountEndpoints(sendRequest) {
  return {
    /** @returns {Promise<Schemas['CodeResponse']>} */
    requestSignInCode: (email) => sendRequest('POST', '/auth/code', { data: { email } }),

    /** @returns {Promise<Schemas['SignInResponse']>} */
    verifySignInCode: (email, code) =>
      sendRequest('POST', '/auth/verify', { data: { email, code } }),

    revokeToken: (token) =>
      sendRequest('POST', '/auth/sign-out', { headers: { Authorization: `Bearer ${token}` } }),

    /** @returns {Promise<Schemas['UserResponse']>} */
    getProfile: () => sendRequest('GET', '/me'),

    /**
     * @param {Schemas['ProfileUpdate']} data
     * @returns {Promise<Schemas['UserResponse']>}
     */
    updateProfile: (data) => sendRequest('PATCH', '/me', { data }),

    exportAccountData: () => sendRequest('GET', '/me/export'),

    deleteAccount: () => sendRequest('DELETE', '/me'),

    /** @returns {Promise<Schemas['LegalDocument']>} */
    getLegalDocument: (slug) => sendRequest('GET', encodePath`/legal/${slug}`),
  };
}

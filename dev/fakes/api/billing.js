export const fakeBillingEndpoints = {};

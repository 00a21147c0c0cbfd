async function reportUnavailable() {
  return { status: 'error', code: 'billing_unavailable' };
}

/** The billing service of a build with no native adapter. `docs/billing.md` has the contract. */
export const unavailableBilling = {
  getProducts: reportUnavailable,
  purchase: reportUnavailable,
  restore: reportUnavailable,
};

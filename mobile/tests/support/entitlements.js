import { buildEntitlementPage } from '../../../dev/fakes/api/billing';
import { selectKeyAccess } from '../../src/stores/entitlements';

/** Returns a `listEntitlements` method or, with `result`, a `verifyReceipt` method. */
export function respondWithEntitlements(items, result) {
  return async () => buildEntitlementPage(items, { result });
}

export function getKeyAccess({ stores }, keyId = 'key-1') {
  return selectKeyAccess(stores.entitlements.getState(), keyId);
}

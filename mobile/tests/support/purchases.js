import { launchDependencies } from './dependencies';
import { buildAnswerKey, buildUser } from '../../../dev/fakes/fixtures';

export const KEY_PRODUCT_ID = buildAnswerKey().productId;
export const BUYER = buildUser();
export const OTHER_USER = buildUser({ id: 'user-2' });

export function launchBuyer(api) {
  return launchDependencies({ user: BUYER, api });
}

/** The store records the next purchase, but the app receives the result of `getResult`. */
export function overridePurchaseResult({ services: { billing } }, getResult) {
  const { purchase } = billing;
  jest
    .spyOn(billing, 'purchase')
    .mockImplementationOnce(async (productId, options) =>
      getResult(await purchase(productId, options)),
    );
}

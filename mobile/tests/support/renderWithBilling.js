import { act } from 'expo-router/testing-library';

import { launchDependencies, rejectWithCode } from './dependencies';
import { respondWithEntitlements } from './entitlements';
import { advanceTime, emitAppState, renderApp } from './renderApp';
import { buildSubscription } from '../../../dev/fakes/api/billing';
import { buildAnswerKey, buildMaterial, buildUser } from '../../../dev/fakes/fixtures';
import { syncEntitlements } from '../../src/operations/entitlements';

export const KEY_PAYWALL_URL = '/paywall?option=key&answerKeyId=key-1';

/** Renders `url` for a signed-in student. The key's `priceNaira` differs from the store's price. */
export async function renderWithBilling(url, { entitlements = [], billingState = {}, api } = {}) {
  const dependencies = await launchDependencies({
    user: buildUser(),
    api: {
      listEntitlements: respondWithEntitlements(entitlements),
      getMaterial: async () => buildMaterial({ answerKey: buildAnswerKey({ priceNaira: 999 }) }),
      ...api,
    },
  });
  await dependencies.services.billing.controls.updateState(billingState);
  return renderApp(url, { dependencies });
}

export async function returnToForeground() {
  await emitAppState('background');
  await emitAppState('active');
  await advanceTime();
}

/** Returns to the foreground after the grace period, with the server unreachable. */
export async function renderUnverifiedSubscriber(url) {
  const dependencies = await renderWithBilling(url, { entitlements: [buildSubscription()] });
  dependencies.api.listEntitlements.mockImplementation(rejectWithCode('network_error'));
  jest.setSystemTime(new Date('2027-02-20T18:00:00Z'));
  await returnToForeground();
  return dependencies;
}

export async function grantEntitlements(dependencies, entitlements) {
  dependencies.api.listEntitlements.mockImplementation(respondWithEntitlements(entitlements));
  await act(() => syncEntitlements(dependencies));
  await advanceTime();
}

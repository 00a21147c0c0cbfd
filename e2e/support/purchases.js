import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { buildFakeReceipt } from '../../dev/fakes/billing';
import { SUBSCRIPTION_PRODUCT_ID } from '../../mobile/src/lib/billing';

/** Grants `productId` through the API, like a purchase made on another phone. */
export async function grantProduct(server, account, productId) {
  const receipt = buildFakeReceipt({ id: randomUUID(), productId, userId: account.user.id });
  await server.sendRequest('POST', '/entitlements/verify', { account, data: { receipt } });
}

async function createBuyer(server, productId) {
  const account = await server.createAccount();
  await grantProduct(server, account, productId);
  return account;
}

export function createSubscriber(server) {
  return createBuyer(server, SUBSCRIPTION_PRODUCT_ID);
}

export function createKeyBuyer(server, answerKey) {
  return createBuyer(server, answerKey.productId);
}

export function getKeyCard(phone) {
  return phone.getControl('Official answer key', 'group');
}

/** Buys the selected subscription on the open paywall, and closes the paywall. */
export async function completeSubscription(phone) {
  await phone.pressControl(/^Subscribe for/);
  await phone.pressControl('Continue');
}

/** `outcomeLabel` is Success, Pending, Cancelled or Error. */
export function setPurchaseOutcome(phone, outcomeLabel) {
  return phone.operateDevControls(() => phone.pressControl(outcomeLabel, 'radio'));
}

export function setStoreOption(phone, label, isChecked) {
  return phone.operateDevControls(() => phone.getControl(label, 'switch').setChecked(isChecked));
}

/** Applies Complete, Expire or Refund to the only purchase made on `phone`. */
export function changePurchase(phone, actionLabel) {
  return phone.operateDevControls(async () => {
    const button = phone.getControl(new RegExp(`^${actionLabel} (Plus|Key)`));
    await button.click();
    await expect(button).toBeHidden();
  });
}

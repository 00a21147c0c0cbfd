import { expect } from '@playwright/test';

import { waitForSave } from './storage';

/** `position` is `top` or `bottom`. */
export function getPane(phone, position) {
  return phone.getControl(`${position} pane`, 'group');
}

/** `scope` is a pane or `phone.page`. The locator is visible once pdf.js has drawn the page. */
export function getPdfPage(scope, pageNumber) {
  return scope.getByRole('img', { name: `Page ${pageNumber}`, exact: true });
}

export function getPdfScroller(scope) {
  return scope.getByRole('document', { name: 'Pages' });
}

export async function scrollToPage(scope, pageNumber) {
  const scroller = getPdfScroller(scope);
  await scroller
    .locator('> div')
    .nth(pageNumber - 1)
    .evaluate((frame) => frame.parentElement.scrollTo({ top: frame.offsetTop }));
  await expect(getPdfPage(scope, pageNumber)).toBeInViewport();
}

/** Downloads `material` from its detail screen, and stays there. */
export async function downloadMaterial(phone, material) {
  await phone.page.goto(`/materials/${material.id}`);
  await phone.pressControl('Download');
  await expect(phone.getControl('Downloaded')).toBeVisible();
  await waitForSave(phone, 'documents', material.id);
  await waitForSave(phone, 'downloads', material.id);
}

/** Spends `count` of the account's `open` or `download` units, on notes. */
export async function spendQuota(server, account, action, count) {
  const materials = await server.listMaterials({ type: 'note' });
  for (const { id } of materials.slice(0, count)) {
    await server.sendRequest('POST', `/usage/${action}`, { account, data: { materialId: id } });
  }
}

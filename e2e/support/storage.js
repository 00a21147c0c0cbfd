import { expect } from '@playwright/test';

import { STORES_DIRECTORY } from '../../mobile/src/stores/snapshotFile';

/** Runs in the browser, on the database of `dev/browser/files.js`. */
async function readFileTexts(pathPrefix) {
  const getResult = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const database = await getResult(indexedDB.open('pastwise'));
  const pathRange = IDBKeyRange.bound(pathPrefix, `${pathPrefix}\uffff`);
  const blobs = await getResult(
    database.transaction('files').objectStore('files').getAll(pathRange),
  );
  database.close();
  return Promise.all(blobs.map((blob) => blob.text()));
}

/** The screen updates before a store is saved, so call this before a relaunch that needs the save. */
export async function waitForSave(phone, storeName, expectedText) {
  await expect(async () => {
    const texts = await phone.page.evaluate(readFileTexts, `${STORES_DIRECTORY}/${storeName}`);
    expect(texts.join()).toContain(expectedText);
  }).toPass({ timeout: 15_000 });
}

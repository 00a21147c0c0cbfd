import { getCurrentUserId, sendRequestAsUser } from './currentUser';

/** Sign-out deletes this directory, because the export holds personal data. */
export const EXPORT_DIRECTORY = 'cache/export';

export async function exportAccountData({ api, services, stores }) {
  const data = await sendRequestAsUser(stores, getCurrentUserId(stores), api.exportAccountData);
  const path = `${EXPORT_DIRECTORY}/pastwise-data.json`;
  await services.files.writeText(path, JSON.stringify(data, null, 2));
  await services.shareJsonFile(await services.files.getUri(path));
}

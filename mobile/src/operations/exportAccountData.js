/** Sign-out deletes this directory, because the export holds personal data. */
export const EXPORT_DIRECTORY = 'cache/export';

export async function exportAccountData({ api, services }) {
  const path = `${EXPORT_DIRECTORY}/pastwise-data.json`;
  await services.files.writeText(path, JSON.stringify(await api.exportAccountData(), null, 2));
  await services.shareJsonFile(await services.files.getUri(path));
}

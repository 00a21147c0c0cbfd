import { deleteTemporaryFiles } from './documentFiles';
import { pruneSavedDocuments } from './pruneSavedDocuments';
import { restoreSession } from './session';
import { pruneUploadDrafts } from './uploadDrafts';
import { listPersistedStores } from '../stores/createStores';

/** Loads the device's data. It never waits on the network, and no failure stops it. */
export async function launchApp(dependencies) {
  const { services, stores } = dependencies;
  const hydrationResults = await Promise.all(
    listPersistedStores(stores).map((store) => store.hydrateStore()),
  );

  const { installationId, setInstallationId } = stores.installation.getState();
  if (installationId === null) {
    setInstallationId(services.createUuid());
  }
  await Promise.allSettled([restoreSession(dependencies), deleteTemporaryFiles(dependencies)]);
  // An unreadable store is empty, so everything that it refers to would appear unreferenced.
  if (hydrationResults.every(Boolean)) {
    await Promise.allSettled([pruneSavedDocuments(dependencies), pruneUploadDrafts(dependencies)]);
  }
}

import { launchDependencies } from './dependencies';
import { renderApp } from './renderApp';
import { buildMaterial } from '../../../dev/fakes/fixtures';

export const DOWNLOAD = {
  ...buildMaterial({ id: 'material-9', title: 'Trees and heaps' }),
  kind: 'material',
};

export async function renderWithDownload(initialUrl, options) {
  const dependencies = await launchDependencies(options);
  dependencies.stores.documents.getState().saveDocument(DOWNLOAD);
  dependencies.stores.downloads.getState().addDownload({ ...DOWNLOAD, downloadedAt: 0 });
  return renderApp(initialUrl, { dependencies });
}

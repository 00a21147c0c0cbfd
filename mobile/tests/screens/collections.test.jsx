import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildMaterial } from '../../../dev/fakes/fixtures';
import { addToCollection, createCollection } from '../../src/operations/collections';
import { failWrites, launchDependencies } from '../support/dependencies';
import { MATERIAL } from '../support/documents';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

const COLLECTIONS_URL = '/library?tab=collections';
const SECOND_MATERIAL = buildMaterial({ kind: 'material', id: 'material-2', title: 'Heaps' });

/** Renders the tab with the collections "Tests" and "Exams". "Exams" holds `documents`. */
async function renderCollections(documents = [], url = COLLECTIONS_URL) {
  const dependencies = await launchDependencies();
  const collectionId = createCollection(dependencies, 'Exams');
  documents.forEach((document) => addToCollection(dependencies, collectionId, document));
  createCollection(dependencies, 'Tests');
  return renderApp(url, { dependencies });
}

function listCollections({ stores }) {
  return stores.collections.getState().collections;
}

function performAccessibilityAction(name, actionName) {
  const [row] = screen.getAllByRole('button', { name });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('library', () => {
  it('keeps the active tab in the route', async () => {
    await renderApp('/library');

    await pressControl('Collections', 'tab');

    expect(screen).toHaveSearchParams({ tab: 'collections' });
  });

  it('opens Downloads for an unknown tab', async () => {
    await renderApp('/library?tab=unknown');

    expect(screen.getByRole('tab', { name: 'Downloads' })).toBeSelected();
  });

  it('reports a failed save of the reading progress', async () => {
    const dependencies = await renderApp('/library');
    failWrites(dependencies);

    await act(async () => dependencies.stores.progress.getState().saveProgress(MATERIAL, 2));

    expect(await screen.findByText(/Your latest changes aren't saved/)).toBeVisible();
  });
});

describe('collections tab', () => {
  it('explains a duplicate name beside the field', async () => {
    await renderCollections();

    await pressControl('New collection');
    await enterText('Collection name', 'exams');
    await pressControl('Create collection');

    expect(screen.getByText('You already have a collection with this name.')).toBeOnTheScreen();
  });

  it('renames a collection', async () => {
    await renderCollections();

    await pressControl('Options for Exams');
    await pressControl('Rename');
    await enterText('Collection name', 'Finals');
    await pressControl('Save');

    expect(screen.getByText('Finals')).toBeVisible();
  });

  it('moves a collection with an accessibility action', async () => {
    const dependencies = await renderCollections();

    performAccessibilityAction(/^Tests/, 'moveDown');

    expect(listCollections(dependencies).map(({ name }) => name)).toEqual(['Exams', 'Tests']);
  });

  it('offers no move up for the first collection', async () => {
    await renderCollections();

    expect(screen.getByRole('button', { name: /^Tests/ })).toHaveProp('accessibilityActions', [
      { name: 'moveDown', label: 'Move down' },
    ]);
  });
});

describe('collection screen', () => {
  it('adds a material from a search', async () => {
    const dependencies = await renderCollections();
    await pressControl(/^Exams/);

    await pressControl('Add a material');
    await pressControl('Search the catalogue');
    await pressControl(/CSC 201 · Data Structures/);

    expect(listCollections(dependencies)[1].documentKeys).toEqual(['material:material-1']);
  });

  it('shows the size of an item that is not downloaded', async () => {
    await renderCollections([MATERIAL]);

    await pressControl(/^Exams/);

    expect(screen.getByText('Not downloaded · 2 KB')).toBeVisible();
  });

  it('moves an item with an accessibility action', async () => {
    const dependencies = await renderCollections([MATERIAL, SECOND_MATERIAL]);
    await pressControl(/^Exams/);

    performAccessibilityAction(/^CSC 201 · Heaps/, 'moveUp');

    expect(listCollections(dependencies)[1].documentKeys[0]).toBe('material:material-2');
  });

  it('removes an item', async () => {
    await renderCollections([MATERIAL]);
    await pressControl(/^Exams/);

    await pressControl(/^Options for CSC 201/);
    await pressControl('Remove from collection');

    expect(screen.getByText('Nothing here yet')).toBeVisible();
  });

  it('keeps a downloaded file when the collection is deleted', async () => {
    const dependencies = await renderCollections([MATERIAL]);
    await pressControl(/^Exams/);
    await pressControl('Download');
    await advanceTime();

    await pressControl('Collection options');
    await pressControl('Delete');
    await pressControl('Delete collection');

    const [download] = Object.values(dependencies.stores.downloads.getState().downloadsByKey);
    expect(screen.getByText('1 collection')).toBeVisible();
    expect(dependencies.services.files.listPaths()).toContain(download.localPath);
  });
});

describe('add to collection', () => {
  it('creates a collection that holds the material', async () => {
    const dependencies = await renderApp('/materials/material-1');

    await pressControl('Add to collection');
    await enterText('Collection name', 'Exams');
    await pressControl('Create and add');

    expect(listCollections(dependencies)).toMatchObject([
      { name: 'Exams', documentKeys: ['material:material-1'] },
    ]);
  });

  it('moves the material between collections with their checkboxes', async () => {
    const dependencies = await renderCollections([MATERIAL], '/materials/material-1');

    await pressControl('Add to collection');
    await pressControl(/Tests/, 'checkbox');
    await pressControl(/Exams/, 'checkbox');

    expect(listCollections(dependencies)).toMatchObject([
      { name: 'Tests', documentKeys: ['material:material-1'] },
      { name: 'Exams', documentKeys: [] },
    ]);
  });
});

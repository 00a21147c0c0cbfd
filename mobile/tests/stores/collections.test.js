import { createFakeFiles } from '../../../dev/fakes/files';
import { createCollectionsStore } from '../../src/stores/collections';

const [FIRST_REF, SECOND_REF, THIRD_REF] = ['1', '2', '3'].map((id) => ({ kind: 'material', id }));

let files;
let store;
let actions;

function listNames() {
  return store.getState().collections.map(({ name }) => name);
}

function getDocumentKeys() {
  return store.getState().collections[0].documentKeys;
}

beforeEach(() => {
  files = createFakeFiles();
  store = createCollectionsStore(files);
  actions = store.getState();
  actions.addCollection('exams', 'Final exams');
});

describe('collection names', () => {
  it('trims a name and collapses its spaces', () => {
    actions.addCollection('tests', '  Week   one ');

    expect(listNames()).toEqual(['Week one', 'Final exams']);
  });

  it.each([
    ['a blank name', '  ', 'empty_collection_name'],
    ['41 characters', 'a'.repeat(41), 'collection_name_too_long'],
    ['a name that differs only in case', ' FINAL exams', 'duplicate_collection_name'],
  ])('rejects %s', (_description, name, code) => {
    expect(() => actions.addCollection('tests', name)).toThrow(expect.objectContaining({ code }));
  });

  it.each(['a', 'ọ́'])('accepts 40 repetitions of %s', (character) => {
    actions.addCollection('tests', character.repeat(40));

    expect(listNames()).toHaveLength(2);
  });

  it('lets a rename change only the case', () => {
    actions.renameCollection('exams', 'Final Exams');

    expect(listNames()).toEqual(['Final Exams']);
  });

  it("rejects a rename to another collection's name", () => {
    actions.addCollection('tests', 'Tests');

    expect(() => actions.renameCollection('tests', 'final exams')).toThrow('must be unique');
  });
});

describe('collections', () => {
  it('moves a collection to an index', () => {
    actions.addCollection('tests', 'Tests');
    actions.addCollection('labs', 'Labs');

    actions.moveCollection(0, 2);

    expect(listNames()).toEqual(['Tests', 'Final exams', 'Labs']);
  });

  it('holds a document once', () => {
    actions.addDocument('exams', FIRST_REF);
    actions.addDocument('exams', FIRST_REF);

    expect(getDocumentKeys()).toEqual(['material:1']);
  });

  it('moves a document to the index of another', () => {
    [FIRST_REF, SECOND_REF, THIRD_REF].forEach((ref) => actions.addDocument('exams', ref));

    actions.moveDocument('exams', THIRD_REF, FIRST_REF);

    expect(getDocumentKeys()).toEqual(['material:3', 'material:1', 'material:2']);
  });

  it('restores the collections after a restart', async () => {
    actions.addDocument('exams', FIRST_REF);
    await store.flushStore();
    const restartedStore = createCollectionsStore(files);

    await restartedStore.hydrateStore();

    expect(restartedStore.getState().collections).toEqual([
      { id: 'exams', name: 'Final exams', documentKeys: ['material:1'] },
    ]);
  });
});

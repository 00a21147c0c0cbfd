import { eraseDeviceData } from '../../src/operations/session';
import { failWrites, launchDependencies, relaunchDependencies } from '../support/dependencies';
import { buildNote, buildNotes, listNotes, putNotes } from '../support/notes';

async function launchWithNotes(notes) {
  const dependencies = await launchDependencies();
  putNotes(dependencies, notes);
  return relaunchDependencies(dependencies);
}

describe('notes store', () => {
  it('restores every note after a restart', async () => {
    const notes = buildNotes(200);

    const dependencies = await launchWithNotes(notes);

    expect(new Set(listNotes(dependencies))).toEqual(new Set(notes));
  });

  it('writes only the progress file on a page change', async () => {
    const dependencies = await launchWithNotes(buildNotes(200));
    const writeText = jest.spyOn(dependencies.services.files, 'writeText');

    dependencies.stores.progress.getState().saveProgress({ kind: 'material', id: '1' }, 2);
    await relaunchDependencies(dependencies);

    expect(writeText.mock.calls.map(([path]) => path)).toEqual([
      'documents/stores/progress.1.json',
    ]);
  });

  it('rewrites under a tenth of the notes when one changes', async () => {
    const notes = buildNotes(200);
    const dependencies = await launchWithNotes(notes);
    const writeText = jest.spyOn(dependencies.services.files, 'writeText');

    putNotes(dependencies, [{ ...notes[7], title: 'Edited' }]);
    await dependencies.stores.notes.flushStore();

    expect(writeText).toHaveBeenCalledTimes(1);
    expect(writeText.mock.calls[0][1].length).toBeLessThan(JSON.stringify(notes).length / 10);
  });

  it('assigns a note id to the shard that installed apps use', async () => {
    const { services } = await launchWithNotes([buildNote({ id: 'note-1' })]);

    expect(services.files.listPaths()).toContain('documents/stores/notes-20.1.json');
  });

  it('keeps saveError while any shard is unsaved', async () => {
    const dependencies = await launchWithNotes([]);
    const writeText = failWrites(dependencies);
    putNotes(dependencies, [buildNote({ id: 'note-1' })]);
    await jest.advanceTimersByTimeAsync(0);
    writeText.mockRestore();

    putNotes(dependencies, [buildNote({ id: 'note-2' })]);
    await jest.advanceTimersByTimeAsync(0);

    expect(dependencies.stores.notes.getState().saveError).toMatchObject({ code: 'save_failed' });
  });

  it('restores a deleted note unchanged', async () => {
    const dependencies = await launchWithNotes([buildNote()]);
    const { deleteNoteWithUndo, restoreDeletedNote } = dependencies.stores.notes.getState();
    deleteNoteWithUndo('note-1');

    restoreDeletedNote();

    expect(listNotes(await relaunchDependencies(dependencies))).toEqual([buildNote()]);
  });

  it("leaves no note, undo or file after the device's data is erased", async () => {
    const dependencies = await launchWithNotes(buildNotes(50));
    dependencies.stores.notes.getState().deleteNoteWithUndo('note-1');

    await eraseDeviceData(dependencies);

    expect(listNotes(dependencies)).toEqual([]);
    expect(dependencies.stores.notes.getState().deletedNote).toBeNull();
    expect(dependencies.services.files.listPaths().join()).not.toContain('notes');
  });
});

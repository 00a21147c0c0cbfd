import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { UNDO_TIMEOUT_MS } from '../../src/components/library/NoteUndoBar';
import { removeDownload } from '../../src/operations/downloads';
import { AUTOSAVE_DELAY_MS } from '../../src/operations/notes';
import { saveDocument } from '../../src/operations/savedDocuments';
import { failWrites, launchDependencies, relaunchDependencies } from '../support/dependencies';
import { MATERIAL } from '../support/documents';
import { buildNote, buildNotes, listNotes, putNotes } from '../support/notes';
import {
  advanceTime,
  emitAppState,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';

const NOTES_URL = '/library?tab=notes';
const READER_URL = '/reader/material/material-1?page=2';
const LINK = { documentKey: 'material:material-1', page: 4 };
const SAVE_ERROR_TEXT = /Your latest changes aren't saved/;

async function renderWithNotes(url, notes) {
  const dependencies = await launchDependencies({ services: { openDeepLink: jest.fn() } });
  saveDocument(dependencies, MATERIAL);
  putNotes(dependencies, notes);
  await renderApp('/library', { dependencies });
  // @native-html/render warns about any mount in the first 60 ms of the fake clock.
  await advanceTime();
  await act(async () => router.navigate(url));
  await advanceTime();
  return dependencies;
}

describe('note editor', () => {
  it('starts a sticky in two taps', async () => {
    await renderApp('/search');

    await pressControl('Create');
    await pressControl(/Quick sticky/);

    expect(screen.getByRole('switch', { name: 'Sticky' })).toBeChecked();
  });

  it('lists a note that was closed before the autosave delay', async () => {
    await renderWithNotes(NOTES_URL, []);

    await pressControl('New note');
    await enterText('Title', 'Laplace shortcuts');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: /Laplace shortcuts/ })).toBeVisible();
  });

  it('saves when the app moves to the background', async () => {
    AppState.addEventListener.mockClear();
    const dependencies = await renderApp('/notes/new');
    await enterText('Note text', '<p>Shift theorem</p>');

    await emitAppState('background');

    expect(listNotes(dependencies)).toMatchObject([{ body: '<p>Shift theorem</p>' }]);
  });

  it('does not keep an empty new note', async () => {
    await renderWithNotes(NOTES_URL, []);

    await pressControl('New note');
    await pressControl('Sticky', 'switch');
    await pressControl('Done');

    expect(screen.getByText('No notes yet')).toBeVisible();
  });

  it('turns a note into a sticky', async () => {
    const dependencies = await renderWithNotes('/notes/note-1', [buildNote()]);

    await pressControl('Sticky', 'switch');
    await pressControl('Done');

    expect(listNotes(dependencies)).toMatchObject([{ isSticky: true }]);
  });

  it('marks the active format in the toolbar', async () => {
    await renderApp('/notes/new');

    await pressControl('Bold', 'checkbox');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Bold');
  });

  it('reports a failed save and keeps the text', async () => {
    failWrites(await renderApp('/notes/new'));

    await enterText('Title', 'Carnot cycle');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText(SAVE_ERROR_TEXT)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Carnot cycle');
  });

  it('saves from the Library after a failed save', async () => {
    const dependencies = await renderWithNotes(NOTES_URL, []);
    const writeText = failWrites(dependencies);
    await pressControl('New note');
    await enterText('Title', 'Carnot cycle');
    await pressControl('Done');
    writeText.mockRestore();

    await pressControl('Try again');

    expect(screen.queryByText(SAVE_ERROR_TEXT)).toBeNull();
    expect(listNotes(await relaunchDependencies(dependencies))).toHaveLength(1);
  });

  it('explains a note that does not exist', async () => {
    await renderApp('/notes/unknown');

    expect(screen.getByText("This note isn't here")).toBeVisible();
  });
});

describe('note links', () => {
  it('opens the linked page as a deep link', async () => {
    const { services } = await renderWithNotes(NOTES_URL, [buildNote(LINK)]);

    await pressControl('CSC 201 · page 4', 'link');

    expect(services.openDeepLink).toHaveBeenCalledWith('/reader/material/material-1?page=4');
  });

  it('opens the last page for a link past the end', async () => {
    const { services } = await renderWithNotes(NOTES_URL, [buildNote({ ...LINK, page: 9 })]);
    services.openDeepLink.mockImplementation((href) => router.push(href));

    await pressControl('CSC 201 · page 9', 'link');

    expect(await screen.findByText('PDF page 4')).toBeOnTheScreen();
  });

  it('keeps a note and its link when the download is removed', async () => {
    const dependencies = await renderWithNotes(READER_URL, [buildNote(LINK)]);
    await pressControl('Download');
    await screen.findByRole('button', { name: 'Remove download' });

    await act(() => removeDownload(dependencies, MATERIAL));
    await act(async () => router.navigate(NOTES_URL));

    expect(await screen.findByRole('link', { name: 'CSC 201 · page 4' })).toBeVisible();
  });

  it('rejects page 0', async () => {
    await renderWithNotes('/notes/note-1', [buildNote(LINK)]);

    await pressControl('Edit link');
    await enterText('Page', '0');
    await pressControl('Save link');

    expect(screen.getByText('Enter a page number, such as 4.')).toBeOnTheScreen();
  });

  it('removes a link', async () => {
    const dependencies = await renderWithNotes('/notes/note-1', [buildNote(LINK)]);

    await pressControl('Edit link');
    await pressControl('Remove link');
    await pressControl('Done');

    expect(listNotes(dependencies)).toMatchObject([{ documentKey: null, page: null }]);
  });
});

describe('notes tab', () => {
  it("renders a sticky's formats", async () => {
    const body = '<p><b>Thursday</b></p>';

    await renderWithNotes(NOTES_URL, [buildNote({ isSticky: true, body })]);

    expect(screen.getByText('Thursday')).toHaveStyle({ fontWeight: 'bold' });
  });

  it("renders a sticky's typed markup as text", async () => {
    const body = '<p>&lt;i&gt;Thursday&lt;/i&gt;</p>';

    await renderWithNotes(NOTES_URL, [buildNote({ isSticky: true, body })]);

    expect(screen.getByText('<i>Thursday</i>')).toBeVisible();
  });

  it('lists only the notes that match the search', async () => {
    await renderWithNotes(NOTES_URL, buildNotes(3));

    await enterText('Search your notes', 'topic 2');

    expect(screen.getByText(/^Topic/)).toHaveTextContent('Topic 2');
  });

  it.each([
    ['notes', false],
    ['stickies', true],
  ])('renders only a window of 2,000 matching %s', async (_name, isSticky) => {
    await renderWithNotes(NOTES_URL, buildNotes(2000, { isSticky }));

    await enterText('Search your notes', 'topic');

    expect(screen.getAllByText(/^Topic/).length).toBeLessThan(100);
  });

  it('restores a deleted note with Undo', async () => {
    await renderWithNotes('/notes/note-1', [buildNote()]);
    await pressControl('Delete note');

    await pressControl('Undo');

    expect(screen.getByText('Deleting from a search tree')).toBeVisible();
  });

  it('hides Undo after its timeout', async () => {
    await renderWithNotes('/notes/note-1', [buildNote()]);
    await pressControl('Delete note');

    await advanceTime(UNDO_TIMEOUT_MS);

    expect(screen.getByText('No notes yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('notes drawer', () => {
  it('adds a note at the current page without leaving the reader', async () => {
    const dependencies = await renderWithNotes(READER_URL, []);

    await pressControl('Notes');
    await pressControl('Add a note on page 2');
    await enterText('Note text', '<p>Comes out every year</p>');
    await pressControl('Done');

    expect(listNotes(dependencies)).toMatchObject([{ ...LINK, page: 2 }]);
    expect(screen).toHavePathname('/reader/material/material-1');
  });

  it('goes to the last page for a note past the end', async () => {
    await renderWithNotes(READER_URL, [buildNote({ ...LINK, page: 9 })]);

    await pressControl('Notes');
    await pressControl('Page 9', 'link');

    expect(await screen.findByText('PDF page 4')).toBeOnTheScreen();
  });
});

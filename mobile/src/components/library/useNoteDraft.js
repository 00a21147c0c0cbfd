import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '../../context';
import { createNoteAutosaver } from '../../operations/notes';

/** Returns `{note, updateNote, deleteNote}`. Pending edits save on unmount and on backgrounding. */
export function useNoteDraft(initialNote) {
  const dependencies = useDependencies();
  const [note, setNote] = useState(initialNote);
  const [autosaver] = useState(() => createNoteAutosaver(dependencies, initialNote));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', autosaver.flushDraft);
    return () => {
      subscription.remove();
      autosaver.flushDraft();
    };
  }, [autosaver]);

  function updateNote(changes) {
    setNote((previousNote) => ({ ...previousNote, ...changes }));
    autosaver.updateDraft(changes);
  }

  return { note, updateNote, deleteNote: autosaver.deleteNote };
}

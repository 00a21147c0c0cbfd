import { useEffect } from 'react';

import { useAppStore } from '../../context';
import {
  createStylesHook,
  layoutStyles,
  LinkButton,
  radii,
  Row,
  shadows,
  spacing,
  Text,
} from '../../ui';

export const UNDO_TIMEOUT_MS = 10_000;

/** Offers to restore the last deleted note. It goes under a list, so it covers no row. */
export function NoteUndoBar() {
  const styles = useStyles();
  const deletedNote = useAppStore('notes', (state) => state.deletedNote);
  const restoreDeletedNote = useAppStore('notes', (state) => state.restoreDeletedNote);
  const clearDeletedNote = useAppStore('notes', (state) => state.clearDeletedNote);

  useEffect(() => {
    if (deletedNote === null) {
      return undefined;
    }
    const timer = setTimeout(clearDeletedNote, UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [deletedNote, clearDeletedNote]);

  if (deletedNote === null) {
    return null;
  }
  return (
    <Row gap="md" style={styles.bar}>
      <Text role="alert" aria-live="polite" color="onGradient" style={layoutStyles.fill}>
        {deletedNote.isSticky ? 'Sticky deleted' : 'Note deleted'}
      </Text>
      <LinkButton label="Undo" color="onGradient" onPress={restoreDeletedNote} />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.gradientStart,
    boxShadow: shadows.raised,
  },
}));

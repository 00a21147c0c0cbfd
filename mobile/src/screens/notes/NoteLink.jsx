import { KeyboardController } from 'react-native-keyboard-controller';

import { LinkBadge } from '../../components/library/LinkBadge';
import { useAppStore, useDependencies } from '../../context';
import { describeDocument } from '../../lib/documents';
import { joinDetails } from '../../lib/format';
import { getReaderHref } from '../../lib/routes';

/** Returns the saved document that `note` links to, or undefined. */
export function useLinkedDocument(note) {
  return useAppStore('documents', (state) => state.documentsByKey[note.documentKey]);
}

/** Opens the reader at the note's page. It renders nothing for a note without a link. */
export function NoteLink({ note, pagePrefix = 'page ', style }) {
  const { openDeepLink } = useDependencies().services;
  const document = useLinkedDocument(note);
  if (!document) {
    return null;
  }

  function openReader() {
    KeyboardController.dismiss();
    openDeepLink(getReaderHref(document, note.page));
  }

  return (
    <LinkBadge
      label={joinDetails(
        describeDocument(document).course.code,
        note.page && pagePrefix + note.page,
      )}
      onPress={openReader}
      style={style}
    />
  );
}

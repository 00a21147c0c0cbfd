import { useState } from 'react';

import { useAppStore } from '../../context';
import { getErrorText } from '../../lib/errorText';
import { useBookmarks } from '../../queries/bookmarks';
import { Button, Sheet, TextField } from '../../ui';

const MAX_LABEL_LENGTH = 60;

/** Edits the bookmark of `page`. Each keystroke is saved, so closing the sheet loses nothing. */
export function BookmarkSheet({ document, page, onClose }) {
  const bookmarks = useBookmarks(document);
  const { saveBookmark, removeBookmark, saveError } = useAppStore('bookmarks', (state) => state);
  const [label, setLabel] = useState(
    bookmarks.find((bookmark) => bookmark.page === page)?.label ?? '',
  );
  return (
    <Sheet
      title={`Page ${page} is bookmarked`}
      onClose={onClose}
      footer={
        <>
          <Button label="Done" onPress={onClose} />
          <Button
            label="Remove bookmark"
            variant="text"
            onPress={() => {
              onClose();
              removeBookmark(document, page);
            }}
          />
        </>
      }
    >
      <TextField
        label="Label (optional)"
        placeholder="Question 4b"
        value={label}
        maxLength={MAX_LABEL_LENGTH}
        enterKeyHint="done"
        error={getErrorText(saveError)}
        onChangeText={(text) => {
          setLabel(text);
          saveBookmark(document, page, text);
        }}
        onSubmitEditing={() => onClose()}
      />
    </Sheet>
  );
}

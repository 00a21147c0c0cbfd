import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { NoteLink, useLinkedDocument } from './NoteLink';
import { DocumentPickerSheet } from '../../components/documents/DocumentPickerSheet';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { FormTextField } from '../../components/forms/FormFields';
import { useDependencies } from '../../context';
import { DOCUMENT_KINDS, getDocumentKey, parsePageNumber } from '../../lib/documents';
import { saveDocument } from '../../operations/savedDocuments';
import { Button, IconButton, layoutStyles, LinkButton, Row, Sheet } from '../../ui';

const PAGE_RULES = {
  validate: (text) =>
    text.trim() === '' || parsePageNumber(text) !== null || 'Enter a page number, such as 4.',
};

function LinkSheet({ document, page, onChange, onChangeDocument, onClose }) {
  const { control, handleSubmit } = useForm({ defaultValues: { page: String(page ?? '') } });

  function applyChanges(changes) {
    onChange(changes);
    onClose();
  }

  const submitPage = handleSubmit((values) => applyChanges({ page: parsePageNumber(values.page) }));
  return (
    <Sheet
      title="Linked material"
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button
            label="Remove link"
            variant="outlined"
            style={layoutStyles.fill}
            onPress={() => applyChanges({ documentKey: null, page: null })}
          />
          <Button label="Save link" style={layoutStyles.fill} onPress={submitPage} />
        </Row>
      }
    >
      <DocumentRow
        document={document}
        onPress={undefined}
        trailing={<LinkButton label="Change" onPress={onChangeDocument} />}
      />
      <FormTextField
        control={control}
        name="page"
        rules={PAGE_RULES}
        label="Page"
        hint="Leave it empty to open where you stopped reading."
        inputMode="numeric"
        maxLength={4}
        onSubmitEditing={() => submitPage()}
      />
    </Sheet>
  );
}

/** Displays the note's link, and adds, edits or removes it through `onChange(changes)`. */
export function NoteLinkControl({ note, onChange }) {
  const dependencies = useDependencies();
  const document = useLinkedDocument(note);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  function linkDocument(pickedDocument) {
    saveDocument(dependencies, pickedDocument);
    onChange({ documentKey: getDocumentKey(pickedDocument), page: null });
    setSheetName('link');
  }

  return (
    <Row style={layoutStyles.shrink}>
      {document ? (
        <>
          <NoteLink note={note} />
          <IconButton
            icon={Pencil}
            label="Edit link"
            color="muted"
            onPress={() => setSheetName('link')}
          />
        </>
      ) : (
        <Button
          label="Link a material"
          icon={Link}
          variant="text"
          size="small"
          style={styles.addButton}
          onPress={() => setSheetName('picker')}
        />
      )}
      {sheetName === 'picker' && (
        <DocumentPickerSheet
          title="Link a material"
          kinds={DOCUMENT_KINDS}
          onPick={linkDocument}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'link' && (
        <LinkSheet
          document={document}
          page={note.page}
          onChange={onChange}
          onChangeDocument={() => setSheetName('picker')}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ addButton: { flexShrink: 1, paddingHorizontal: 0 } });

import { useCollectionNameForm } from '../../components/library/useCollectionNameForm';
import { Button, Sheet } from '../../ui';

/** Closes after `onSave(name)`, and stays open with the error when that throws. */
export function CollectionNameSheet({ title, submitLabel, initialName = '', onSave, onClose }) {
  const { nameField, submitName } = useCollectionNameForm(initialName, (name) => {
    onSave(name);
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={submitName} />}
    >
      {nameField}
    </Sheet>
  );
}

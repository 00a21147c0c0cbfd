import { describeDocument } from '../../lib/documents';
import { getErrorText } from '../../lib/errorText';
import { removeDownload } from '../../operations/downloads';
import { useOperation } from '../../queries/useOperation';
import { ConfirmSheet } from '../../ui';

export function RemoveDownloadSheet({ document, onClose }) {
  const removal = useOperation(removeDownload, { onSuccess: onClose });
  return (
    <ConfirmSheet
      title="Remove this download?"
      message={`You'll need a connection to read ${describeDocument(document).title} again. Your notes, bookmarks and last page stay.`}
      confirmLabel="Remove"
      isBusy={removal.isPending}
      errorText={getErrorText(removal.error)}
      onConfirm={() => removal.mutate(document)}
      onClose={onClose}
    />
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';

import { ActionTile } from './ActionTile';
import { TransferProgress } from '../../components/downloads/TransferProgress';
import { useDownloadControl } from '../../components/downloads/useDownloadControl';
import { getErrorText } from '../../lib/errorText';
import { useDownloadTask } from '../../queries/transfers';
import { InlineMessage } from '../../ui';

const TILE_PROPS_BY_STATUS = {
  available: { icon: Download, label: 'Download' },
  running: { icon: X, label: 'Cancel', 'aria-label': 'Cancel download' },
  complete: {
    icon: CircleCheck,
    iconColor: 'success',
    label: 'Downloaded',
    accessibilityHint: 'Removes the download',
  },
};

export function DownloadTile({ document }) {
  const { status, handlePress, sheet } = useDownloadControl(document, { hasInlineError: true });
  if (status === 'unavailable') {
    return null;
  }
  return (
    <>
      <ActionTile {...TILE_PROPS_BY_STATUS[status]} onPress={handlePress} />
      {sheet}
    </>
  );
}

/** The progress or the failure of the download that `DownloadTile` started. */
export function DownloadStatus({ document }) {
  const task = useDownloadTask(document);
  if (!task) {
    return null;
  }
  return task.error ? (
    <InlineMessage text={getErrorText(task.error)} />
  ) : (
    <TransferProgress label="Downloading" document={task.document} />
  );
}

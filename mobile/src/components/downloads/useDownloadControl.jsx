import { useState } from 'react';

import { RemoveDownloadSheet } from './RemoveDownloadSheet';
import { useDependencies } from '../../context';
import { isPublicDocument } from '../../lib/documents';
import { isLimitError } from '../../lib/errors';
import { getErrorText } from '../../lib/errorText';
import { cancelDownload, downloadDocument } from '../../operations/downloads';
import { useIsDownloaded } from '../../queries/downloadedDocuments';
import { useIsSubscriber } from '../../queries/entitlements';
import { useDownloadTask } from '../../queries/transfers';
import { ConfirmSheet } from '../../ui';
import { DownloadLimitSheet } from '../billing/LimitPrompt';

function getDownloadStatus(task, isDownloaded, isAllowed) {
  if (task?.error === null) {
    return 'running';
  }
  if (isDownloaded) {
    return 'complete';
  }
  return isAllowed ? 'available' : 'unavailable';
}

/**
 * The behaviour of a control that starts, cancels or removes a download. `status` is `unavailable`,
 * `available`, `running` or `complete`, and the control renders `sheet`. With `hasInlineError`,
 * the only failure that opens a sheet is the daily limit.
 */
export function useDownloadControl(document, { hasInlineError = false } = {}) {
  const dependencies = useDependencies();
  const task = useDownloadTask(document);
  const isSubscriber = useIsSubscriber();
  const isAllowed = document.kind === 'key' ? isSubscriber : isPublicDocument(document);
  const status = getDownloadStatus(task, useIsDownloaded(document), isAllowed);
  const [sheetName, setSheetName] = useState(null);

  async function startDownload() {
    setSheetName(null);
    if (!(await downloadDocument(dependencies, document))) {
      setSheetName('failure');
    }
  }

  function dismissTask() {
    setSheetName(null);
    cancelDownload(dependencies, document);
  }

  function renderSheet() {
    if (sheetName === 'removal') {
      return <RemoveDownloadSheet document={document} onClose={() => setSheetName(null)} />;
    }
    if (sheetName !== 'failure' || !task?.error) {
      return null;
    }
    if (isLimitError(task.error)) {
      return <DownloadLimitSheet onClose={dismissTask} />;
    }
    return hasInlineError ? null : (
      <ConfirmSheet
        title="This didn't download"
        message={getErrorText(task.error)}
        confirmLabel="Try again"
        confirmVariant="primary"
        onConfirm={startDownload}
        onClose={dismissTask}
      />
    );
  }

  const handlersByStatus = {
    available: startDownload,
    running: dismissTask,
    complete: () => setSheetName('removal'),
  };
  return {
    status,
    task,
    startDownload,
    handlePress: handlersByStatus[status],
    sheet: renderSheet(),
  };
}

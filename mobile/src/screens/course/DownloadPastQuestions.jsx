import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';

import { DownloadLimitSheet } from '../../components/billing/LimitPrompt';
import { TransferProgress } from '../../components/downloads/TransferProgress';
import { useAppStore, useDependencies } from '../../context';
import { getDocumentKey, sumSizeBytes } from '../../lib/documents';
import { isLimitError } from '../../lib/errors';
import { getErrorText } from '../../lib/errorText';
import { formatBytes, formatCount, joinDetails } from '../../lib/format';
import { cancelDownload, downloadDocuments } from '../../operations/downloads';
import { Banner, Button, InlineMessage } from '../../ui';

export function DownloadPastQuestions({ course }) {
  const dependencies = useDependencies();
  const downloadsByKey = useAppStore('downloads', (state) => state.downloadsByKey);
  const tasksByKey = useAppStore('transfers', (state) => state.tasksByKey);
  const [stoppedDocument, setStoppedDocument] = useState(null);

  const pastQuestions = course.materials
    .filter(({ type, status }) => type === 'past_question' && status === 'approved')
    .map((material) => ({ ...material, kind: 'material' }));
  const remainingDocuments = pastQuestions.filter(
    (document) => !(getDocumentKey(document) in downloadsByKey),
  );
  const runningTask = remainingDocuments
    .map((document) => tasksByKey[getDocumentKey(document)])
    .find((task) => task?.error === null);
  const error = stoppedDocument && tasksByKey[getDocumentKey(stoppedDocument)]?.error;

  if (pastQuestions.length === 0) {
    return null;
  }
  if (remainingDocuments.length === 0) {
    return <Banner tone="success" text="Every past question for this course is on your phone." />;
  }
  if (runningTask) {
    const { document } = runningTask;
    return (
      <>
        <TransferProgress
          label={joinDetails(document.sessionYear, `${remainingDocuments.length} to go`)}
          document={document}
        />
        <Button
          label="Stop downloading"
          variant="outlined"
          onPress={() => cancelDownload(dependencies, document)}
        />
      </>
    );
  }
  return (
    <>
      <Button
        label={joinDetails(
          `Download ${formatCount(remainingDocuments.length, 'past question')}`,
          formatBytes(sumSizeBytes(remainingDocuments)),
        )}
        icon={Download}
        size="large"
        onPress={async () =>
          setStoppedDocument(await downloadDocuments(dependencies, remainingDocuments))
        }
      />
      {isLimitError(error) ? (
        <DownloadLimitSheet
          onClose={() => {
            cancelDownload(dependencies, stoppedDocument);
            setStoppedDocument(null);
          }}
        />
      ) : (
        <InlineMessage text={getErrorText(error)} />
      )}
    </>
  );
}

import { useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { DocumentRow } from '../../components/documents/DocumentRow';
import { DownloadButton } from '../../components/downloads/DownloadButton';
import { RemoveDownloadSheet } from '../../components/downloads/RemoveDownloadSheet';
import { TransferredAmount } from '../../components/downloads/TransferProgress';
import { useAppStore, useDependencies } from '../../context';
import { describeDocument, getDocumentKey, sumSizeBytes } from '../../lib/documents';
import { getErrorText } from '../../lib/errorText';
import { formatBytes, formatCount, joinDetails } from '../../lib/format';
import { cancelDownload } from '../../operations/downloads';
import { useDownloadedDocuments } from '../../queries/downloadedDocuments';
import {
  Button,
  EmptyState,
  IconButton,
  InlineMessage,
  List,
  openTab,
  RowCard,
  Text,
} from '../../ui';

function formatSubtitle(document, sizeLabel) {
  const { kindLabel, sessionYear } = describeDocument(document);
  return joinDetails(kindLabel, sessionYear, sizeLabel);
}

function TaskRow({ task: { document, error } }) {
  const dependencies = useDependencies();
  return (
    <DocumentRow
      document={document}
      subtitle={formatSubtitle(document)}
      trailing={
        <>
          <DownloadButton document={document} />
          {error && (
            <IconButton
              icon={X}
              label="Dismiss"
              color="muted"
              onPress={() => cancelDownload(dependencies, document)}
            />
          )}
        </>
      }
    >
      {error ? (
        <InlineMessage text={getErrorText(error)} />
      ) : (
        <TransferredAmount document={document} />
      )}
    </DocumentRow>
  );
}

function StorageSummary({ downloads }) {
  const { files } = useDependencies().services;
  const usedBytes = sumSizeBytes(downloads);
  const freeSpace = useQuery({
    queryKey: ['freeBytes', usedBytes],
    queryFn: () => files.getFreeBytes(),
    staleTime: 0,
  });
  return (
    <Text variant="small">
      {joinDetails(
        formatCount(downloads.length, 'download'),
        `${formatBytes(usedBytes)} used`,
        freeSpace.isSuccess && `${formatBytes(freeSpace.data)} free`,
      )}
    </Text>
  );
}

export function DownloadsTab() {
  const documents = useDownloadedDocuments();
  const downloadsByKey = useAppStore('downloads', (state) => state.downloadsByKey);
  const tasks = Object.values(useAppStore('transfers', (state) => state.tasksByKey));
  const [documentToRemove, setDocumentToRemove] = useState(null);
  const rows = documents.map((document) => ({
    document,
    download: downloadsByKey[getDocumentKey(document)],
  }));
  const isEmpty = rows.length === 0 && tasks.length === 0;

  function renderRow({ document, download }) {
    return (
      <DocumentRow
        document={document}
        subtitle={formatSubtitle(document, formatBytes(download.sizeBytes))}
        trailing={
          <IconButton
            icon={Trash}
            label="Remove download"
            color="muted"
            onPress={() => setDocumentToRemove(document)}
          />
        }
      />
    );
  }

  const header = (
    <>
      {tasks.length > 0 && (
        <RowCard title="Downloading">
          {tasks.map((task) => (
            <TaskRow key={getDocumentKey(task.document)} task={task} />
          ))}
        </RowCard>
      )}
      {rows.length > 0 && <StorageSummary downloads={Object.values(downloadsByKey)} />}
    </>
  );
  const emptyState = (
    <EmptyState
      icon={Download}
      title="No downloads yet"
      message="Open a material and tap Download to read it without data."
    >
      <Button label="Find a material" onPress={() => openTab('/search')} />
    </EmptyState>
  );

  return (
    <>
      <List
        items={rows}
        getKey={({ document }) => getDocumentKey(document)}
        renderItem={renderRow}
        {...(isEmpty ? { emptyState } : { header })}
      />
      {documentToRemove && (
        <RemoveDownloadSheet
          document={documentToRemove}
          onClose={() => setDocumentToRemove(null)}
        />
      )}
    </>
  );
}

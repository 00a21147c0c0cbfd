import { usePreventRemove } from 'expo-router/react-navigation';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';

import { useDependencies } from '../../context';
import { formatBytes } from '../../lib/format';
import { Button, Column, ConfirmSheet, EmptyState, ProgressBar, ScrollArea, Text } from '../../ui';

function describeProgress(progress) {
  if (progress === null) {
    return 'Connecting…';
  }
  const { sentBytes, totalBytes } = progress;
  return sentBytes < totalBytes
    ? `${formatBytes(sentBytes)} of ${formatBytes(totalBytes)}`
    : 'Checking the pages…';
}

/** While it is mounted, the screen stays awake and going back asks for confirmation. */
export function UploadProgress({ progress, onCancel }) {
  const { useKeepAwake } = useDependencies().services;
  const [isConfirming, setIsConfirming] = useState(false);
  useKeepAwake();
  usePreventRemove(true, () => setIsConfirming(true));

  return (
    <ScrollArea>
      <EmptyState icon={CloudUpload} title="Sending" message="Keep Pastwise open until it's done.">
        <Column gap="xl">
          <Column gap="sm">
            <ProgressBar
              label="Upload progress"
              fraction={progress ? progress.sentBytes / progress.totalBytes : 0}
            />
            <Text variant="small" align="center">
              {describeProgress(progress)}
            </Text>
          </Column>
          <Button label="Cancel" variant="outlined" onPress={onCancel} />
        </Column>
      </EmptyState>
      {isConfirming && (
        <ConfirmSheet
          title="Stop sending?"
          message="Your pages and details stay in the form, so you can send them again."
          confirmLabel="Stop sending"
          cancelLabel="Keep sending"
          onConfirm={onCancel}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScrollArea>
  );
}

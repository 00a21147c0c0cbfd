import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useDownloadControl } from './useDownloadControl';
import { useTransferPercent } from '../../queries/transfers';
import { IconButton, ProgressBar, spacing } from '../../ui';

const BUTTON_PROPS_BY_STATUS = {
  available: { icon: Download, label: 'Download' },
  running: { icon: X, label: 'Cancel download' },
  complete: { icon: CircleCheck, label: 'Remove download', color: 'success' },
};

/** Renders nothing for a document that the student may not download. */
export function DownloadButton({ document }) {
  const { status, task, handlePress, sheet } = useDownloadControl(document);
  const percent = useTransferPercent(task?.document.fileKey);
  if (status === 'unavailable') {
    return null;
  }
  return (
    <View>
      <IconButton {...BUTTON_PROPS_BY_STATUS[status]} onPress={handlePress} />
      {status === 'running' && (
        <View style={styles.progress}>
          <ProgressBar label="Downloading" fraction={percent / 100} />
        </View>
      )}
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.xs,
    pointerEvents: 'none',
  },
});

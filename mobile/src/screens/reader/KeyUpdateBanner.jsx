import { StyleSheet, View } from 'react-native';

import { TransferProgress } from '../../components/downloads/TransferProgress';
import { useDownloadControl } from '../../components/downloads/useDownloadControl';
import { Banner, LinkButton, spacing } from '../../ui';

/** Offers the current file of a key that was replaced after it was downloaded. */
export function KeyUpdateBanner({ document }) {
  const { status, startDownload, sheet } = useDownloadControl(document);
  return (
    <View style={styles.container}>
      {status === 'running' ? (
        <TransferProgress label="Updating" document={document} />
      ) : (
        <Banner
          text="There's a newer copy of this key."
          action={<LinkButton label="Update" onPress={startDownload} />}
        />
      )}
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.sm } });

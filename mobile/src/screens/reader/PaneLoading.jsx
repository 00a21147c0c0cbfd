import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PageTint } from './PageTint';
import { TransferProgress } from '../../components/downloads/TransferProgress';
import { useAppStore } from '../../context';
import {
  Card,
  createStylesHook,
  shadows,
  Skeleton,
  SkeletonBlock,
  spacing,
  themes,
} from '../../ui';

const A4_ASPECT_RATIO = 210 / 297;
const SKELETON_LINE_WIDTHS = ['55%', '40%', '100%', '92%', '96%', '70%', '100%', '88%', '45%'];

function PagePreview({ uri }) {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  return (
    <PageTint>
      <ScrollView style={styles.preview} contentContainerStyle={styles.previewContent}>
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel="Preview of page 1"
          // The preview of a key must not outlive its pane.
          cachePolicy="none"
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ aspectRatio }}
        />
      </ScrollView>
    </PageTint>
  );
}

function PageSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.skeletonPage}>
      <Skeleton>
        {SKELETON_LINE_WIDTHS.map((width, index) => (
          <SkeletonBlock key={index} width={width} />
        ))}
      </Skeleton>
    </View>
  );
}

/** Covers a pane until its PDF is displayed. `document` and `previewUri` can be missing. */
export function PaneLoading({ document, previewUri }) {
  const styles = useStyles();
  const isTransferring = useAppStore(
    'transfers',
    (state) => document?.fileKey in state.percentsByFileKey,
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {previewUri ? <PagePreview uri={previewUri} /> : <PageSkeleton />}
      {isTransferring && (
        <Card style={styles.progress}>
          <TransferProgress label="Loading all pages" document={document} />
        </Card>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { backgroundColor: colors.background },
  // The same colour as the PDF view's background, which `PageTint` recolours.
  preview: { backgroundColor: themes.light.colors.border },
  previewContent: { padding: spacing.sm, paddingBottom: 80 },
  skeletonPage: {
    flex: 1,
    margin: spacing.sm,
    padding: spacing.xl,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  progress: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    paddingVertical: spacing.md,
    boxShadow: shadows.floating,
  },
}));

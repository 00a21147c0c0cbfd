import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionTile } from './ActionTile';
import { DownloadStatus, DownloadTile } from './DownloadAction';
import { AddToCollectionSheet } from '../../components/library/AddToCollectionSheet';
import { useAppStore } from '../../context';
import { getDocumentKey } from '../../lib/documents';
import { getReaderHref, getSplitReaderHref } from '../../lib/routes';
import { useMaterialAnswerKey } from '../../queries/entitlements';
import { Button, Row } from '../../ui';

export function MaterialActions({ material }) {
  const [isCollectionSheetOpen, setIsCollectionSheetOpen] = useState(false);
  const answerKey = useMaterialAnswerKey(material);
  const keyRef = answerKey && { kind: 'key', id: answerKey.id };
  const lastPage = useAppStore(
    'progress',
    (state) => state.progressByKey[getDocumentKey(material)]?.lastPage,
  );
  return (
    <>
      <Button
        label={lastPage > 1 ? `Continue from page ${lastPage}` : 'Read'}
        icon={BookOpen}
        size="large"
        onPress={() => router.navigate(getReaderHref(material))}
      />
      <Row gap="sm" style={styles.tiles}>
        <DownloadTile document={material} />
        <ActionTile
          icon={FolderPlus}
          label="Add to collection"
          onPress={() => setIsCollectionSheetOpen(true)}
        />
        <ActionTile
          icon={Rows2}
          label="Open side by side"
          onPress={() => router.navigate(getSplitReaderHref(material, keyRef))}
        />
      </Row>
      <DownloadStatus document={material} />
      {isCollectionSheetOpen && (
        <AddToCollectionSheet document={material} onClose={() => setIsCollectionSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' } });

import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DocumentPane } from './DocumentPane';
import { ReaderControls } from './ReaderControls';
import { ReaderFrame } from './ReaderFrame';
import { ReaderMenu } from './ReaderMenu';
import { usePane } from './usePane';
import { DownloadButton } from '../../components/downloads/DownloadButton';
import {
  describeDocument,
  formatCourseSession,
  getDocumentKey,
  parseDocumentKey,
  parsePageNumber,
} from '../../lib/documents';
import { useDocument } from '../../queries/documents';
import { layoutStyles, TopBar } from '../../ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';

function formatSubtitle(document) {
  if (document.kind === 'solution') {
    return `Solution by ${document.authorName}`;
  }
  return document.title ?? describeDocument(document).kindLabel;
}

function Reader({ documentRef, requestedPage }) {
  const insets = useSafeAreaInsets();
  const pane = usePane(documentRef, requestedPage);
  const document = useDocument(documentRef).data;
  const [isFullScreen, setIsFullScreen] = useState(false);
  const hasBars = !isFullScreen || pane.pageCount === null;
  return (
    <ReaderFrame>
      {hasBars && (
        <TopBar
          title={document ? formatCourseSession(document) : 'Reader'}
          subtitle={document && formatSubtitle(document)}
          actions={
            document && (
              <>
                <DownloadButton document={document} />
                <ReaderMenu document={document} onGoToPage={pane.goToPage} />
              </>
            )
          }
        />
      )}
      <View
        style={[
          layoutStyles.fill,
          !hasBars && { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <DocumentPane
          pane={pane}
          onTap={() => setIsFullScreen((wasFullScreen) => !wasFullScreen)}
        />
      </View>
      {hasBars && document && <ReaderControls pane={pane} document={document} />}
    </ReaderFrame>
  );
}

export function ReaderScreen() {
  const params = useLocalSearchParams();
  const documentKey = getDocumentKey(params);
  const documentRef = parseDocumentKey(documentKey);
  const page = parsePageNumber(params.page);
  if (!documentRef) {
    return <NotFoundScreen />;
  }
  // A deep link can change the parameters of the screen that is already open.
  return <Reader key={`${documentKey}:${page}`} documentRef={documentRef} requestedPage={page} />;
}

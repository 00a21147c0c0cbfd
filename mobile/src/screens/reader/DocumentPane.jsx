import { useEffect, useEffectEvent, useId } from 'react';
import { View } from 'react-native';

import { KeyUpdateBanner } from './KeyUpdateBanner';
import { PageTint } from './PageTint';
import { PaneError } from './PaneError';
import { PaneLoading } from './PaneLoading';
import { UnlockPrompt } from '../../components/billing/UnlockPrompt';
import { useDependencies } from '../../context';
import { getDocumentKey } from '../../lib/documents';
import { useDocument } from '../../queries/documents';
import { useKeyAccess } from '../../queries/entitlements';
import { useDownload } from '../../queries/transfers';
import { useOpenedDocument } from '../../queries/useOpenedDocument';
import { layoutStyles } from '../../ui';

function PanePages({ pane, document, uri, onTap, onError }) {
  const { PdfView } = useDependencies().services;
  const { viewRef, page, recordLoad, recordPage, recordUnload } = pane;
  const handleUnmount = useEffectEvent(recordUnload);

  useEffect(() => () => handleUnmount(), []);

  return (
    <PageTint>
      <PdfView
        ref={viewRef}
        uri={uri}
        initialPage={Math.min(page, document?.pageCount ?? page)}
        onLoad={recordLoad}
        onPageChange={recordPage}
        onTap={onTap}
        onError={onError}
      />
    </PageTint>
  );
}

function OpenedDocument({ pane, isCompact, onTap }) {
  const { documentRef, page, pageCount } = pane;
  const document = useDocument(documentRef).data;
  const { uri, previewUri, error, retryOpen, reportViewError } = useOpenedDocument(
    documentRef,
    page,
  );
  if (error) {
    return (
      <PaneError
        documentRef={documentRef}
        error={error}
        isCompact={isCompact}
        onRetry={retryOpen}
      />
    );
  }
  return (
    <View style={layoutStyles.fill}>
      {uri !== null && (
        <PanePages
          pane={pane}
          document={document}
          uri={uri}
          onTap={onTap}
          onError={reportViewError}
        />
      )}
      {pageCount === null && <PaneLoading document={document} previewUri={previewUri} />}
    </View>
  );
}

function useScreenCaptureBlock() {
  const { screenCapture } = useDependencies().services;
  const tag = useId();

  useEffect(() => {
    screenCapture.preventCapture(tag);
    return () => void screenCapture.allowCapture(tag);
  }, [screenCapture, tag]);
}

function OpenedKey(props) {
  const { documentRef } = props.pane;
  const document = useDocument(documentRef).data;
  const download = useDownload(documentRef);
  useScreenCaptureBlock();
  return (
    <>
      {document && download && document.fileKey !== download.fileKey && (
        <KeyUpdateBanner document={document} />
      )}
      <OpenedDocument {...props} />
    </>
  );
}

function KeyGate(props) {
  const { id } = props.pane.documentRef;
  return useKeyAccess(id) === 'granted' ? (
    <OpenedKey {...props} />
  ) : (
    <UnlockPrompt answerKeyId={id} />
  );
}

/** Displays the document of `pane`, or why it cannot. `isCompact` suits half a screen. */
export function DocumentPane(props) {
  const { documentRef } = props.pane;
  const Content = documentRef.kind === 'key' ? KeyGate : OpenedDocument;
  return <Content key={getDocumentKey(documentRef)} {...props} />;
}

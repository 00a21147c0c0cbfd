import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { spacing, themes } from '../ui/tokens';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

/**
 * Scrolls and zooms the local PDF at `uri`. `ref` has `goToPage(page)`. `uri` and `initialPage`
 * are read once, because a change of any native prop reloads the document on Android.
 */
export function PdfView({ ref, uri, initialPage, onLoad, onPageChange, onTap, onError }) {
  const [initialProps] = useState({ source: { uri }, page: initialPage });
  const pdfRef = useRef(null);
  const pageRef = useRef(initialPage);
  const requestedPageRef = useRef(initialPage);
  const isTouchedSinceLayoutRef = useRef(false);

  function goToPage(page) {
    pageRef.current = page;
    requestedPageRef.current = page;
    pdfRef.current.setPage(page);
  }

  useImperativeHandle(ref, () => ({ goToPage }));

  function handlePageChanged(page) {
    // After a load or a resize, the library can move by itself to page 1 or, on iOS, back to the
    // page that was last requested.
    const isResetPage = page === 1 || page === requestedPageRef.current;
    if (isResetPage && page !== pageRef.current && !isTouchedSinceLayoutRef.current) {
      goToPage(pageRef.current);
    } else {
      pageRef.current = page;
      onPageChange(page);
    }
  }

  return (
    <View
      style={styles.container}
      onLayout={() => {
        isTouchedSinceLayoutRef.current = false;
      }}
      onTouchStart={() => {
        isTouchedSinceLayoutRef.current = true;
      }}
    >
      <Pdf
        {...initialProps}
        ref={pdfRef}
        trustAllCerts={false}
        enableTextSelection={false}
        fitPolicy={FIT_WIDTH}
        maxScale={MAX_SCALE}
        spacing={spacing.sm}
        onLoadComplete={(pageCount) => onLoad(pageCount)}
        onPageChanged={handlePageChanged}
        onPageSingleTap={() => onTap()}
        onError={onError}
        style={styles.pdf}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pdf: { flex: 1, backgroundColor: themes.light.colors.border },
});

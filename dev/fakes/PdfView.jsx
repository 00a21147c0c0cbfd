import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';

import { buildMaterial } from './fixtures';

/** Displays "PDF page N". A test fires `press`, `scrollToPage` or `error` on that text. */
export function FakePdfView({ ref, initialPage, onLoad, onPageChange, onTap, onError }) {
  const [page, setPage] = useState(initialPage);
  const reportLoad = useEffectEvent(() => onLoad(buildMaterial().pageCount));

  useImperativeHandle(ref, () => ({ goToPage: setPage }));
  useEffect(() => {
    reportLoad();
  }, []);

  function scrollToPage(nextPage) {
    setPage(nextPage);
    onPageChange(nextPage);
  }

  return (
    <Text onPress={onTap} onScrollToPage={scrollToPage} onError={onError}>
      {`PDF page ${page}`}
    </Text>
  );
}

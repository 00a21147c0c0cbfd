import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import { PdfPage } from './PdfPage';
import { spacing, themes } from '../../mobile/src/ui/tokens';

GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.min.mjs';

const ASSET_URLS = {
  cMapUrl: '/pdfjs/cmaps/',
  standardFontDataUrl: '/pdfjs/standard_fonts/',
  wasmUrl: '/pdfjs/wasm/',
};
const PAGE_GAP = spacing.sm;
const MAX_ZOOM = 3;
const DOUBLE_TAP_TIMEOUT_MS = 250;
const SCROLLER_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  gridTemplateColumns: 'max-content',
  alignContent: 'start',
  gap: PAGE_GAP,
  padding: PAGE_GAP,
  overflow: 'auto',
  overflowAnchor: 'none',
  scrollbarGutter: 'stable',
  background: themes.light.colors.border,
};

function usePdfPages(uri, onLoad, onError) {
  const [pages, setPages] = useState([]);
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const loadingTask = getDocument({ url: uri, ...ASSET_URLS });
    async function loadPages() {
      const pdf = await loadingTask.promise;
      const pagePromises = Array.from({ length: pdf.numPages }, (_, index) =>
        pdf.getPage(index + 1),
      );
      const loadedPages = await Promise.all(pagePromises);
      if (!loadingTask.destroyed) {
        setPages(loadedPages);
        reportLoad(pdf.numPages);
      }
    }
    loadPages().catch((error) => !loadingTask.destroyed && reportError(error));
    return () => void loadingTask.destroy();
  }, [uri]);

  return pages;
}

/** Keeps the last width while the element's screen is hidden under another one. */
function useContentWidth(elementRef) {
  const [width, setWidth] = useState(0);

  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) =>
      setWidth((previousWidth) => contentRect.width || previousWidth),
    );
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);

  return width;
}

/** The probe moves down the viewport with the scroll, so the first and last pages are reachable. */
function findCurrentPage({ children, scrollTop, scrollHeight, clientHeight }) {
  const probeOffset = (scrollTop * scrollHeight) / Math.max(1, scrollHeight - clientHeight);
  return Math.max(1, [...children].filter(({ offsetTop }) => offsetTop <= probeOffset).length);
}

/** The `PdfView` service on pdf.js. Each double tap zooms one step further, then back to fit. */
export function PdfView({ ref, uri, initialPage, onLoad, onPageChange, onTap, onError }) {
  const scrollerRef = useRef(null);
  const positionRef = useRef({ page: initialPage, pageFraction: 0, scrollTop: 0 });
  const tapTimerRef = useRef(null);
  const [zoom, setZoom] = useState(1);
  const pages = usePdfPages(uri, onLoad, onError);
  const pageWidth = useContentWidth(scrollerRef) * zoom;

  function goToPage(page, pageFraction = 0) {
    const scroller = scrollerRef.current;
    const frame = scroller.children[page - 1];
    if (frame) {
      scroller.scrollTop = frame.offsetTop - PAGE_GAP + pageFraction * frame.offsetHeight;
    }
    positionRef.current = { page, pageFraction, scrollTop: scroller.scrollTop };
  }

  useImperativeHandle(ref, () => ({ goToPage }));
  useLayoutEffect(() => {
    goToPage(positionRef.current.page, positionRef.current.pageFraction);
  }, [pages, pageWidth]);

  function handleScroll({ currentTarget: scroller }) {
    const { scrollTop } = scroller;
    const previousPosition = positionRef.current;
    if (scrollTop === previousPosition.scrollTop || scroller.clientHeight === 0) {
      return;
    }
    const page = findCurrentPage(scroller);
    const frame = scroller.children[page - 1];
    const pageFraction = (scrollTop + PAGE_GAP - frame.offsetTop) / frame.offsetHeight;
    positionRef.current = { page, pageFraction, scrollTop };
    if (page !== previousPosition.page) {
      onPageChange(page);
    }
  }

  function handleClick({ detail: clickCount }) {
    clearTimeout(tapTimerRef.current);
    if (clickCount === 2) {
      setZoom((zoom % MAX_ZOOM) + 1);
    } else {
      tapTimerRef.current = setTimeout(onTap, DOUBLE_TAP_TIMEOUT_MS);
    }
  }

  return (
    <div
      ref={scrollerRef}
      role="document"
      aria-label="Pages"
      onScroll={handleScroll}
      onClick={handleClick}
      style={SCROLLER_STYLE}
    >
      {pageWidth > 0 &&
        pages.map((page) => (
          <PdfPage key={page.pageNumber} page={page} width={pageWidth} onError={onError} />
        ))}
    </div>
  );
}

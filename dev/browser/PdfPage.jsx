import { useEffect, useEffectEvent, useRef, useState } from 'react';

const MAX_CANVAS_WIDTH = 2400;

/** One pdf.js page. It holds a canvas only while it is near the viewport. */
export function PdfPage({ page, width, onError }) {
  const frameRef = useRef(null);
  const [isNearViewport, setIsNearViewport] = useState(false);
  const { width: pageWidth, height: pageHeight } = page.getViewport({ scale: 1 });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const frame = frameRef.current;
    const observer = new IntersectionObserver(
      (entries) => setIsNearViewport(entries.at(-1).isIntersecting),
      { root: frame.parentElement, rootMargin: '100%' },
    );
    observer.observe(frame);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const frame = frameRef.current;
    if (!isNearViewport) {
      frame.replaceChildren();
      return undefined;
    }
    const scale = Math.min(width * window.devicePixelRatio, MAX_CANVAS_WIDTH) / pageWidth;
    const viewport = page.getViewport({ scale });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `Page ${page.pageNumber}`,
      style: 'display: block; width: 100%; height: 100%',
    });
    const renderTask = page.render({ canvas, viewport });
    renderTask.promise.then(
      () => frame.replaceChildren(canvas),
      (error) => error.name !== 'RenderingCancelledException' && reportError(error),
    );
    return () => renderTask.cancel();
  }, [page, pageWidth, width, isNearViewport]);

  const height = (width * pageHeight) / pageWidth;
  return <div ref={frameRef} style={{ width, height, background: 'white' }} />;
}

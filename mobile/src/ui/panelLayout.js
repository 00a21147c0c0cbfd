const ANCHOR_GAP = 6;
const WINDOW_MARGIN = 12;
const MIN_PANEL_WIDTH = 280;

/**
 * Positions a panel under `anchor`, or above it when `contentHeight` does not fit below and there
 * is more room above. `topInset` and `bottomInset` are the window's covered heights.
 */
export function getPanelLayout({ anchor, windowSize, topInset, bottomInset, contentHeight }) {
  const maxWidth = windowSize.width - 2 * WINDOW_MARGIN;
  const width = Math.min(Math.max(anchor.width, MIN_PANEL_WIDTH), maxWidth);
  const maxLeft = windowSize.width - WINDOW_MARGIN - width;
  const left = Math.max(WINDOW_MARGIN, Math.min(anchor.x, maxLeft));

  const visibleTop = topInset + WINDOW_MARGIN;
  const visibleBottom = windowSize.height - bottomInset - WINDOW_MARGIN;
  const topWhenBelow = anchor.y + anchor.height + ANCHOR_GAP;
  const bottomWhenAbove = Math.min(anchor.y - ANCHOR_GAP, visibleBottom);
  const heightBelow = visibleBottom - topWhenBelow;
  const heightAbove = bottomWhenAbove - visibleTop;

  if (contentHeight <= heightBelow || heightBelow >= heightAbove) {
    return { left, width, top: topWhenBelow, maxHeight: heightBelow };
  }
  return { left, width, bottom: windowSize.height - bottomWhenAbove, maxHeight: heightAbove };
}

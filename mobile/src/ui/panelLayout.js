const ANCHOR_GAP = 6;
const WINDOW_MARGIN = 12;
const MIN_PANEL_WIDTH = 280;

/**
 * Positions a panel under `anchor`, or above it when `contentHeight` does not fit below and there
 * is more room above. `insets` are the covered lengths at the window's four edges.
 */
export function getPanelLayout({ anchor, windowSize, insets, contentHeight }) {
  const visibleLeft = insets.left + WINDOW_MARGIN;
  const visibleRight = windowSize.width - insets.right - WINDOW_MARGIN;
  const width = Math.min(Math.max(anchor.width, MIN_PANEL_WIDTH), visibleRight - visibleLeft);
  const left = Math.max(visibleLeft, Math.min(anchor.x, visibleRight - width));

  const visibleTop = insets.top + WINDOW_MARGIN;
  const visibleBottom = windowSize.height - insets.bottom - WINDOW_MARGIN;
  const topWhenBelow = anchor.y + anchor.height + ANCHOR_GAP;
  const bottomWhenAbove = Math.min(anchor.y - ANCHOR_GAP, visibleBottom);
  const heightBelow = visibleBottom - topWhenBelow;
  const heightAbove = bottomWhenAbove - visibleTop;

  if (contentHeight <= heightBelow || heightBelow >= heightAbove) {
    return { left, width, top: topWhenBelow, maxHeight: heightBelow };
  }
  return { left, width, bottom: windowSize.height - bottomWhenAbove, maxHeight: heightAbove };
}

import { getPanelLayout } from '../../src/ui/panelLayout';

function getLayout(anchor, insets) {
  return getPanelLayout({
    anchor: { x: 16, width: 358, height: 46, ...anchor },
    windowSize: { width: 390, height: 844 },
    insets: { top: 24, right: 0, bottom: 0, left: 0, ...insets },
    contentHeight: 260,
  });
}

describe('getPanelLayout', () => {
  it('opens 6 points under its anchor', () => {
    expect(getLayout({ y: 100 })).toMatchObject({ top: 152, left: 16, width: 358 });
  });

  it('opens above an anchor near the bottom', () => {
    expect(getLayout({ y: 700 })).toMatchObject({ bottom: 150 });
  });

  it('stays above a keyboard that covers its anchor', () => {
    expect(getLayout({ y: 700 }, { bottom: 300 })).toMatchObject({ bottom: 312 });
  });

  it('stays inside the window beside a narrow anchor at its edge', () => {
    expect(getLayout({ x: 320, y: 100, width: 60 })).toMatchObject({ left: 98, width: 280 });
  });

  it('does not overlap a navigation bar at the side', () => {
    expect(getLayout({ x: 270, y: 100, width: 60 }, { right: 48 })).toMatchObject({ left: 50 });
  });
});

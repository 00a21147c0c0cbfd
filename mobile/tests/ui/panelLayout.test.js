import { getPanelLayout } from '../../src/ui/panelLayout';

function getLayout(anchor, bottomInset = 0) {
  return getPanelLayout({
    anchor: { x: 16, width: 358, height: 46, ...anchor },
    windowSize: { width: 390, height: 844 },
    topInset: 24,
    bottomInset,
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
    expect(getLayout({ y: 700 }, 300)).toMatchObject({ bottom: 312 });
  });

  it('stays inside the window beside a narrow anchor at its edge', () => {
    expect(getLayout({ x: 320, y: 100, width: 60 })).toMatchObject({ left: 98, width: 280 });
  });
});

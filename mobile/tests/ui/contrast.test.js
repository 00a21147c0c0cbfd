import { themes } from '../../src/ui/tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;
const TONES = ['primary', 'muted', 'success', 'warning', 'error', 'pending', 'officialKey'];

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combineColors(['heading', 'body', ...TONES], ['surface', 'background']),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...combineColors(['onPrimary'], ['primary', 'error']),
  ...combineColors(['onGradient', 'onGradientMuted'], ['gradientStart', 'gradientEnd']),
  ['onGradient', 'gradientOverlay'],
  ['onHighlight', 'highlight'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = Number.parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the published contrast of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.values(themes))('the $name theme', ({ colors }) => {
  it.each(TEXT_PAIRS)('has readable %s text on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('has visible icons on a surface', () => {
    expect(getContrast(colors.icon, colors.surface)).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
  });
});

import { darkTheme, lightTheme, TONES, typography } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const SURFACES = ['page', 'surface', 'nestedSurface'];
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'placeholder',
  'primaryText',
  'accentText',
  'success',
  'error',
  ...TONES,
];

// Each entry is [foreground, background layers from top to bottom].
const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) => TEXT_COLORS.map((color) => [color, [surface]])),
  ...SURFACES.flatMap((surface) => TONES.map((tone) => [tone, [`${tone}Tint`, surface]])),
  ['primaryText', ['primaryTint', 'surface']],
  ['onPrimary', ['primary']],
  ['onPrimary', ['danger']],
  ['onPrimary', ['headerTile', 'primary']],
  ['onPrimary', ['tabBar']],
  ['onPrimary', ['activeTab', 'tabBar']],
  ['onAccent', ['accent']],
  ['text', ['dialog']],
  ['textSecondary', ['dialog']],
  ['onSnackbar', ['snackbar']],
  ['snackbarAction', ['snackbar']],
];
const GRAPHIC_PAIRS = [
  ...SURFACES.map((surface) => ['inputBorder', [surface]]),
  ['headerProgress', ['headerTile', 'primary']],
];

function parseColor(color) {
  if (color.startsWith('#')) {
    return { channels: color.match(/\w\w/g).map((digits) => parseInt(digits, 16)), alpha: 1 };
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return { channels: [red, green, blue], alpha };
}

function blendLayers([topColor, bottomColor = topColor]) {
  const top = parseColor(topColor);
  const bottom = parseColor(bottomColor);
  return top.channels.map((channel, index) => channel * top.alpha + bottom.channels[index] * (1 - top.alpha));
}

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function computeLuminance(layers) {
  const [red, green, blue] = blendLayers(layers)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colors, foregroundKey, backgroundKeys) {
  const luminances = [
    computeLuminance([colors[foregroundKey]]),
    computeLuminance(backgroundKeys.map((key) => colors[key])),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('computeContrast returns the published ratio of #767676 on white', () => {
  expect(computeContrast({ text: '#767676', page: '#FFFFFF' }, 'text', ['page'])).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s palette', (_name, { colors }) => {
  test.each(TEXT_PAIRS)('text in %s on %j meets WCAG AA', (foregroundKey, backgroundKeys) => {
    expect(computeContrast(colors, foregroundKey, backgroundKeys)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)('a graphic in %s on %j meets WCAG AA', (foregroundKey, backgroundKeys) => {
    expect(computeContrast(colors, foregroundKey, backgroundKeys)).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});

test('the light and dark palettes have identical keys', () => {
  expect(Object.keys(darkTheme.colors)).toEqual(Object.keys(lightTheme.colors));
});

test.each(Object.entries(typography))('the %s text variant is at least 12 dp', (_variant, { fontSize }) => {
  expect(fontSize).toBeGreaterThanOrEqual(12);
});

import palettes from './colors.json';

const MOODS = [1, 2, 3, 4, 5];
const SURFACES = ['background', 'surface', 'surfaceMuted', 'primaryTint'];
const SKIES = ['skyNeutral', ...MOODS.map((mood) => `moodTint${mood}`)];

function combineTokens(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combineTokens(['text', 'textSecondary', 'primary'], [...SURFACES, ...SKIES]),
  ...combineTokens(['danger'], ['background', 'surface', 'dangerTint']),
  ['primaryForeground', 'primary'],
  ['background', 'text'],
];

const MARK_PAIRS = [
  ...combineTokens(
    ['controlTrack', ...MOODS.map((mood) => `mood${mood}`)],
    ['background', 'surface'],
  ),
  ['primaryForeground', 'controlTrack'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairsBelow(minimumRatio, pairs, palette) {
  return pairs.filter((pair) => {
    const luminances = pair.map((token) => getLuminance(palette[token]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
  });
}

test('both themes define the same tokens', () => {
  expect(Object.keys(palettes.dark)).toEqual(Object.keys(palettes.light));
});

describe.each(['light', 'dark'])('%s theme', (theme) => {
  test('text has a contrast of at least 4.5:1', () => {
    expect(listPairsBelow(4.5, TEXT_PAIRS, palettes[theme])).toEqual([]);
  });

  test('marks have a contrast of at least 3:1', () => {
    expect(listPairsBelow(3, MARK_PAIRS, palettes[theme])).toEqual([]);
  });
});

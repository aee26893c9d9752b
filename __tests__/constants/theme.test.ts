import {
  DARK_COLORS,
  HEAT_COLORS,
  LIGHT_COLORS,
  MARKER_COLORS,
  MAX_HEAT_OPACITY,
} from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

const parseChannels = (hex) => [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));

function computeLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(text, background, tint = background, tintOpacity = 0) {
  const tintedBackground = parseChannels(background).map(
    (channel, index) => channel + (parseChannels(tint)[index] - channel) * tintOpacity,
  );
  const luminances = [computeLuminance(parseChannels(text)), computeLuminance(tintedBackground)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS = [
  'background',
  'groupedBackground',
  'surface',
  'control',
  'weekend',
  'accentContainer',
];
const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'accent', 'danger'].flatMap((text) =>
    BACKGROUNDS.map((background) => [text, background]),
  ),
  ['text', 'selectedControl'],
  ['onAccent', 'accent'],
  ['danger', 'dangerContainer'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('keeps %s readable on %s', (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(['gridText', 'holidayOnHeat'])('keeps %s readable on the strongest heat', (text) => {
    const contrasts = HEAT_COLORS.map(({ value }) =>
      computeContrast(colors[text], colors.weekend, value, MAX_HEAT_OPACITY),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['onMarker', 'holidayOnMarker'])('keeps %s readable on every fill', (text) => {
    const contrasts = MARKER_COLORS.map(({ fill }) => computeContrast(colors[text], fill));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

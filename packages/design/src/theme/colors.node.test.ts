import { darkColors, lightColors } from './colors';

const TONES = ['muted', 'accent', 'accentSecondary', 'success', 'warning', 'danger'];
const SURFACES = ['background', 'surface', 'surfaceRaised'];

const TEXT_PAIRS = [
  ...['text', ...TONES].flatMap(foreground => SURFACES.map(surface => [foreground, surface])),
  ...TONES.map(tone => [tone, `${tone}Subtle`]),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['white', 'outgoingMessage'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['dark', darkColors],
  ['light', lightColors],
])('gives all text in the %s theme a contrast of 4.5', (_theme, colors) => {
  const weakPairs = TEXT_PAIRS.filter(
    pair => getContrastRatio(pair.map(name => colors[name])) < 4.5,
  );

  expect(weakPairs).toEqual([]);
});

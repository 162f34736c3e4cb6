import { darkColors, lightColors, tones } from '../colors';
import { lineColors } from '../lineColors';

const WCAG_AA_RATIO = 4.5;

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'good', 'caution', 'critical'].flatMap((foreground) =>
    ['canvas', 'card', 'tile', 'field'].map((background) => ({ foreground, background })),
  ),
  ...Object.values(tones),
  { foreground: 'onAccent', background: 'accentFill' },
  { foreground: 'onHeaderSecondary', background: 'headerRaised' },
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) < WCAG_AA_RATIO;
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('meets WCAG AA for text in the %s theme', (_name, colors) => {
  const failures = TEXT_PAIRS.filter(({ foreground, background }) =>
    hasLowContrast(colors[foreground], colors[background]),
  );

  expect(failures).toEqual([]);
});

it('meets WCAG AA for text on every rail line color', () => {
  const failures = Object.values(lineColors).filter(({ foreground, background }) =>
    hasLowContrast(foreground, background),
  );

  expect(failures).toEqual([]);
});

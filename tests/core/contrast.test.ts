import { PALETTES, TONES } from '@/constants/palette';

const MIN_CONTRAST_RATIO = 5;

const TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'primary', 'secondary', 'tertiary', 'error'];
const TEXT_PAIRS = [
  ...TEXT_ROLES.flatMap((role) => [
    [role, 'background'],
    [role, 'surface'],
  ]),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['onSurface', 'surfaceVariant'],
  ['onBrand', 'brandGlow'],
  ['onBrandVariant', 'brandGlow'],
];

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(PALETTES))('in %s mode', (_mode, palette) => {
  it.each(TEXT_PAIRS)('%s is legible on %s', (foreground, background) => {
    const luminances = [palette[foreground], palette[background]].map(
      (color) => getLuminance(color) + 0.05,
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});

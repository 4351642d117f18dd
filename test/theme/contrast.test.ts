import { processColor } from 'react-native';

import { MEDIA_BACKGROUND, PALETTES, SPEED_RAMPS } from '../../src/theme/palettes';
import { TONES } from '../../src/ui/tones';

/** WCAG 2 relative luminance. */
function computeLuminance(color: string) {
  const argb = processColor(color) as number;
  const [red, green, blue] = [16, 8, 0].map((shift) => {
    const channel = ((argb >> shift) & 255) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
  const [darker, lighter] = [computeLuminance(first), computeLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const combineRoles = (foregrounds, backgrounds) =>
  foregrounds.flatMap((role) => backgrounds.map((background) => [role, background]));

const ACCENT_ROLES = ['primary', 'waypoint', 'good', 'fair', 'poor'];
const TEXT_PAIRS = [
  ...combineRoles(['text', 'mutedText', ...ACCENT_ROLES], ['background', 'surface']),
  ...combineRoles(['onFill'], ACCENT_ROLES),
  ...combineRoles(['text'], ['mapLand', 'mapWater']),
  ['mutedText', 'tint'],
  ...Object.values(TONES).flatMap(({ content, fill }) => combineRoles([content, 'text'], [fill])),
];

test('black on white has the reference contrast of 21', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))('%s', (themeName, palette) => {
  test.each(TEXT_PAIRS)('%s text on %s has 7:1 contrast', (foreground, background) => {
    expect(computeContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(7);
  });

  test.each(['background', 'surface'])('a control outline on %s has 3:1 contrast', (background) => {
    expect(computeContrast(palette.outline, palette[background])).toBeGreaterThanOrEqual(3);
  });

  test('the label of a disabled button has 4.5:1 contrast', () => {
    expect(computeContrast(palette.mutedText, palette.border)).toBeGreaterThanOrEqual(4.5);
  });

  test('the speed ramp changes in luminance, so it reads without hue', () => {
    const [slowest, , , fastest] = SPEED_RAMPS[themeName];
    expect(computeLuminance(fastest)).toBeGreaterThan(computeLuminance(slowest) + 0.2);
  });
});

test.each(['text', 'mutedText'])('dark %s on the media background has 7:1 contrast', (role) => {
  expect(computeContrast(PALETTES['contrast-dark'][role], MEDIA_BACKGROUND)).toBeGreaterThanOrEqual(7);
});

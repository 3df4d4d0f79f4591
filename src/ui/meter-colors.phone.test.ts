import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/support/property-options';
import { PALETTE } from '../domain/styling/palette';
import { getMeterColors } from './meter-colors';
import { DARK_THEME, LIGHT_THEME } from './theme';

const EXTREME_COLORS = ['#000000', '#ffffff', '#ffff00', '#0000ff', '#808080'];

/** WCAG 2's formulas, independent of the color library that the app uses. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors: [string, string]) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function assertForAnyColor(predicate: (color: string) => boolean) {
  const examples = [...EXTREME_COLORS, ...PALETTE.map(({ color }) => color)];
  fc.assert(fc.property(fc.stringMatching(/^#[0-9a-f]{6}$/), predicate), {
    ...PROPERTY_OPTIONS,
    numRuns: 2000,
    examples: examples.map((color) => [color]),
  });
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('in the %s theme', (_, theme) => {
  const { surface } = theme.colors;

  test('any color gives chart marks a contrast of 3', () => {
    assertForAnyColor(
      (color) => calculateContrast(getMeterColors(color, theme).mark, surface) >= 3,
    );
  });

  test('any color gives text a contrast of 4.5 on its container and on a surface', () => {
    assertForAnyColor((color) => {
      const { container, onContainer } = getMeterColors(color, theme);
      return [container, surface].every(
        (background) => calculateContrast(onContainer, background) >= 4.5,
      );
    });
  });
});

import { KIND_DEFAULTS } from '../meters/meter';
import { PALETTE } from './palette';
import { parseColor } from './parse-color';

test.each([
  '#11aacc',
  '#11AACC',
  '11aacc',
  '#1ac',
  ' # 11 AA CC ',
  '0x11AACC',
  'rgb(17, 170, 204)',
])('%j is a color', (text) => {
  expect(parseColor(text)).toBe('#11aacc');
});

test.each(['', '#', '#12345', '#11aacg', '123', '#ff11aacc', 'rgb(1, 2)', 'url(x)'])(
  '%j is not a color',
  (text) => {
    expect(parseColor(text)).toBeNull();
  },
);

test('the palette has the default color of each meter kind', () => {
  const defaultColors = Object.values(KIND_DEFAULTS).map(({ color }) => color);

  expect(PALETTE.map(({ color }) => color)).toEqual(expect.arrayContaining(defaultColors));
});

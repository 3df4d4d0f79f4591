import type { TextBlock } from '@react-native-ml-kit/text-recognition';

import { listScannedValues } from '../../../test/support/scanned-values';
import { listTextSequences } from './text-rows';

/** A block of one line, with an element for each word. A character is 0.6 of the height wide. */
function buildBlock(text: string, { left = 0, top = 100, height = 80 } = {}): TextBlock {
  const getFrame = (index: number, length: number) => ({
    left: left + index * 0.6 * height,
    top,
    width: length * 0.6 * height,
    height,
  });
  const elements = [...text.matchAll(/\S+/g)].map((match) => ({
    text: match[0],
    frame: getFrame(match.index, match[0].length),
  }));
  const fields = {
    text,
    frame: getFrame(0, text.length),
    recognizedLanguages: [{ languageCode: 'und' }],
  };
  return { ...fields, lines: [{ ...fields, elements }] };
}

function rankBlocks(...blocks: TextBlock[]) {
  return listScannedValues(listTextSequences({ blocks }));
}

test.each([
  ['digits split into words', '0 4 23 5 6'],
  ['look-alike letters', 'O4Z3S6'],
  ['a wheel read as a lone letter', 'O 4 2 3 S 6'],
  ['bars between the wheels', '0|4|2|3|5|6'],
  ['a decimal comma', '04235,6'],
  ['a unit after a space', '04235.6 kWh'],
  ['a unit without a space', '04235.6m3'],
  ['a register code before the value', '1.8.0 04235.6'],
  ['a register code joined to the value', '1.8.004235.6'],
  ['a full register code', '1-0:1.8.1*255 04235.6'],
])('a line with %s gives the reading', (_title, text) => {
  expect(rankBlocks(buildBlock(text))[0]).toBe('4235.6');
});

test('wheels in separate, unordered blocks of a tilted counter are joined', () => {
  const values = rankBlocks(
    buildBlock('6', { left: 500, top: 150 }),
    buildBlock('04', { left: 0, top: 100 }),
    buildBlock('235', { left: 220, top: 122 }),
  );
  expect(values[0]).toBe('4235.6');
});

test('a serial number in smaller print is not offered', () => {
  const values = rankBlocks(
    buildBlock('Nr. 617879', { top: 10, height: 30 }),
    buildBlock('042356'),
  );
  expect(values).not.toContain('61787.9');
});

test('small print beside the counter is not joined to it', () => {
  const values = rankBlocks(
    buildBlock('04235'),
    buildBlock('2004', { left: 260, top: 130, height: 20 }),
  );
  expect(values[0]).toBe('4235');
});

test('a plate with words and codes alone gives no value', () => {
  expect(rankBlocks(buildBlock('ISO Qmax 1.8.0 230V'))).toEqual([]);
});

test('a line is read even if its elements have no frames', () => {
  const block = buildBlock('042 356');
  for (const element of block.lines[0].elements) delete element.frame;
  expect(rankBlocks(block)[0]).toBe('4235.6');
});

import { decodeSteps } from './ctc-decoder';

function decodeProbabilities(...steps: Record<string, number>[]) {
  return decodeSteps(steps.map((step) => new Map(Object.entries(step))));
}

test('a symbol in adjacent steps is one symbol', () => {
  expect(decodeProbabilities({ 4: 1 }, { 4: 1 })).toEqual([{ text: '4', weight: 1 }]);
});

test('a blank separates two equal symbols', () => {
  expect(decodeProbabilities({ 4: 1 }, {}, { 4: 1 })).toEqual([{ text: '44', weight: 1 }]);
});

test("a text's weight is the sum over its alignments", () => {
  expect(decodeProbabilities({ 7: 0.5 }, { 7: 0.5 })).toEqual([{ text: '7', weight: 0.75 }]);
});

test('alternatives are returned best first', () => {
  expect(decodeProbabilities({ 1: 1 }, { 3: 0.25, 8: 0.75 })).toEqual([
    { text: '18', weight: 0.75 },
    { text: '13', weight: 0.25 },
  ]);
});

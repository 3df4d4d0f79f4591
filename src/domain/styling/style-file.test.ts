import fc from 'fast-check';

import { buildMeter } from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { buildStyleFile, buildStyleWorkbook } from '../../../test/support/style-files';
import { createStyleVocabulary } from '../../features/styling/style-vocabulary';
import { styleNames } from '../../i18n/messages/style-names';
import { createCheckpoint } from '../import/checkpoint';
import { planStyleImport } from './plan-style-import';
import { MAX_STYLE_FILE_BYTES, MAX_STYLE_ROW_COUNT, readStyleFile } from './read-style-file';
import { writeStyleFile, type StyledHousehold } from './write-style-file';

const HEADER = 'Meter,Colour,Icon\n';
const HOUSEHOLD = { groups: [], meters: [buildMeter('Wärme'), buildMeter('Flat 1 power')] };

async function planFile(content: string | Buffer, household: StyledHousehold = HOUSEHOLD) {
  const rows = await readStyleFile(buildStyleFile(content), createCheckpoint());
  const { changes, skippedRows } = planStyleImport(rows, household, createStyleVocabulary());
  return {
    changes: changes.map(({ meter, style }) => [meter.id, style.color, style.icon]),
    skippedRows: skippedRows.map(({ row, reason }) => [row.rowNumber, reason]),
  };
}

test.each([
  ['commas', `${HEADER}Wärme,#2f9e44,sun`],
  ['German headers and semicolons', 'Zähler;Farbe;Symbol\r\nWärme;#2f9e44;sun\r\n'],
  ['tabs in UTF-16', Buffer.from('\ufeffName\tColor\tIcon\r\nWärme\t#2f9e44\tsun', 'utf16le')],
  ['Windows-1252', Buffer.from('Zähler;Farbe;Symbol\r\nWärme;Grün;Sonne', 'latin1')],
  ['a title above the header', `My meters, styled\n\n${HEADER}Wärme,#2f9e44,sun`],
  ['a separator line', 'sep=;\nMeter;Colour;Icon\nWärme;#2f9e44;sun'],
  ['reordered and extra columns', 'Icon,Note,Meter name,Colour\nsun,x,Wärme,#2f9e44'],
  ['no header', 'Wärme,#2f9e44,sun'],
  ['other case and spacing', `${HEADER} WÄRME , 2F9E44 , SUN `],
  ['a decomposed umlaut', `${HEADER}Wa\u0308rme,#2f9e44,sun`],
  ['an rgb() color', 'Meter;Colour;Icon\nWärme;rgb(47,158,68);sun'],
  [
    'a workbook with a cover sheet',
    buildStyleWorkbook(
      [['Notes']],
      [
        ['Meter', 'Colour', 'Icon'],
        ['Wärme', 'green', 'Sun'],
      ],
    ),
  ],
])('a file with %s is read', async (_, content) => {
  expect(await planFile(content)).toEqual({
    changes: [['Wärme', '#2f9e44', 'sun']],
    skippedRows: [],
  });
});

test('a number in a meter name does not affect the delimiter', async () => {
  const { changes } = await planFile('Flat 1 power;#123456;plug');

  expect(changes).toEqual([['Flat 1 power', '#123456', 'plug']]);
});

test('an empty cell keeps the current color or icon', async () => {
  const { changes } = await planFile(`${HEADER}Wärme,,sun\nFlat 1 power,#000000,`);

  expect(changes).toEqual([
    ['Wärme', '#e09b00', 'sun'],
    ['Flat 1 power', '#000000', 'zap'],
  ]);
});

test.each([
  ['missingName', ',#112233,sun'],
  ['unknownMeter', 'Pool,#112233,sun'],
  ['missingStyle', 'Wärme,,'],
  ['invalidColor', 'Wärme,#11223,sun'],
  ['unknownIcon', 'Wärme,#112233,constructor'],
  ['unchanged', 'Wärme,#E09B00,zap'],
])('a row is left out as %s', async (reason, row) => {
  expect(await planFile(`${HEADER}\n${row}`)).toEqual({ changes: [], skippedRows: [[3, reason]] });
});

test('the first of two rows for one meter applies', async () => {
  expect(await planFile(`${HEADER}Wärme,#111111,sun\nwärme,#222222,moon`)).toEqual({
    changes: [['Wärme', '#111111', 'sun']],
    skippedRows: [[3, 'duplicate']],
  });
});

describe('two meters with one name', () => {
  const household = {
    groups: ['House', 'Flat'].map((name) => ({ id: name, name, sortIndex: 0 })),
    meters: ['House', 'Flat'].map((groupId) => buildMeter('Power', { id: groupId, groupId })),
  };

  test('are told apart by their group', async () => {
    const { changes } = await planFile('Meter,Colour,Group\nPower,#111111,flat', household);

    expect(changes).toEqual([['Flat', '#111111', 'zap']]);
  });

  test('are ambiguous without a group', async () => {
    const { skippedRows } = await planFile(`${HEADER}Power,#111111,sun`, household);

    expect(skippedRows).toEqual([[2, 'ambiguousMeter']]);
  });
});

test.each([
  ['readings', 'Date,Value\n2025-01-01,1000', 'noStyles'],
  ['only a header', HEADER, 'noStyles'],
  ['no bytes', '', 'emptyFile'],
  ['a PDF', '%PDF-1.7', 'notATable'],
  ['too many rows', HEADER + 'Wärme,#111111,sun\n'.repeat(MAX_STYLE_ROW_COUNT + 1), 'tooLarge'],
  ['too many bytes', 'x'.repeat(MAX_STYLE_FILE_BYTES + 1), 'tooLarge'],
])('a file with %s is refused', async (_, content, refusalCause) => {
  await expect(planFile(content)).rejects.toMatchObject({ refusalCause });
});

test('a meter name is not exported as a spreadsheet formula', () => {
  const household = { groups: [], meters: [buildMeter('=1+1')] };

  expect(writeStyleFile(household, 'de')).toBe(
    "\ufeffZähler;Farbe;Symbol;Gruppe\r\n'=1+1;#e09b00;zap;\r\n",
  );
});

test('any exported styles import unchanged, whatever the names', async () => {
  const name = fc
    .string({ unit: fc.constantFrom(...'aZ1 ä€,;|"\'=+-@#<'), minLength: 1 })
    .map((text) => text.trim())
    .filter(Boolean);
  const style = fc.record({
    name,
    color: fc.stringMatching(/^#[0-9a-f]{6}$/),
    icon: fc.constantFrom(...Object.keys(styleNames.en.icons)),
  });
  const styles = fc.uniqueArray(style, { minLength: 1, selector: (entry) => entry.name });

  await fc.assert(
    fc.asyncProperty(
      styles,
      name,
      fc.constantFrom('de', 'en'),
      async (entries, groupName, language) => {
        const groups = [{ id: 'group', name: groupName, sortIndex: 0 }];
        const styledMeters = entries.map((entry) =>
          buildMeter(entry.name, { ...entry, groupId: 'group' }),
        );
        const meters = entries.map((entry) => buildMeter(entry.name));

        const { changes } = await planFile(
          writeStyleFile({ groups, meters: styledMeters }, language),
          { groups, meters },
        );

        expect(new Set(changes)).toEqual(
          new Set(entries.map((entry) => [entry.name, entry.color, entry.icon])),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

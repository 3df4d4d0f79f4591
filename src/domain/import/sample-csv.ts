import { writeCsv } from '../export/csv-writer';
import { READINGS_CSV_LABELS, type CsvLanguage } from '../export/readings-csv-labels';

const SAMPLE_TEXTS = {
  en: { dates: ['2025-01-01', '2025-02-01', '2025-03-01 18:30'], note: 'Back from holiday' },
  de: { dates: ['01.01.2025', '01.02.2025', '01.03.2025 18:30'], note: 'Zurück aus dem Urlaub' },
};

/** A small file to fill in, in the conventions of a spreadsheet in `language`. */
export function writeSampleCsv(language: CsvLanguage): string {
  const { columns, kinds } = READINGS_CSV_LABELS[language];
  const { dates, note } = SAMPLE_TEXTS[language];
  const rows = [
    [columns.date, columns.meter, columns.reading, columns.unit, columns.temperature, columns.note],
    [dates[0], kinds.electricity, 12_040.5, 'kWh', null, null],
    [dates[0], kinds.gas, 3195.125, 'm³', 2.5, null],
    [dates[1], kinds.electricity, 12_352.1, 'kWh', null, null],
    [dates[1], kinds.gas, 3402.87, 'm³', -1, null],
    [dates[2], kinds.electricity, 12_598.4, 'kWh', null, note],
    [dates[2], kinds.gas, 3551.604, 'm³', 7, note],
  ];
  return writeCsv(rows, language === 'de' ? ',' : '.');
}

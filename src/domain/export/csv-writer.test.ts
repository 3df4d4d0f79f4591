import { unescapeFormula, writeCsv } from './csv-writer';

test('a decimal comma comes with semicolons, a byte order mark and CRLF', () => {
  expect(writeCsv([['Gas; Keller', -1234.5, null]], ',')).toBe('\ufeff"Gas; Keller";-1234,5;\r\n');
});

test('a small number is written without an exponent', () => {
  expect(writeCsv([['Gas', 1e-7]], '.')).toBe('\ufeffGas,0.0000001\r\n');
});

test.each(['=1+1', '+49 30', '-5 outside', '@home', "'=quoted"])(
  'the text %s is escaped reversibly, so that it cannot become a formula',
  (text) => {
    const cell = writeCsv([[text]], '.').trim();
    expect(cell).toBe(`'${text}`);
    expect(unescapeFormula(cell)).toBe(text);
  },
);

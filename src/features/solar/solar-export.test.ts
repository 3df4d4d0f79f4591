import { exportFixture } from '../../../test/support/export-fixture';
import { readPdf } from '../../../test/support/read-pdf';
import { SOLAR_YEAR } from '../../../test/support/solar-fixture';

describe('the PDF report of a solar system', () => {
  let text: string;
  beforeAll(async () => {
    const file = await exportFixture(SOLAR_YEAR, { format: 'pdf' });
    text = readPdf(file.bytes).text.replace(/\s+/g, ' ');
  });

  test.each(['30.5% of generation', '54.3% self-sufficiency', 'Net cost €405.42'])(
    'case 27: states %j',
    (expected) => {
      expect(text).toContain(expected);
    },
  );

  test('the summary labels feed-in as income, without a sign', () => {
    expect(text).toMatch(/Summary .* €452\.58 Feed-in Income /);
  });

  test.each(['Generation per month', 'Feed-in per month', 'Income per month'])(
    'has the chart %j',
    (expected) => {
      expect(text).toContain(expected);
    },
  );
});

test('the analysis CSV names the flow of each meter', async () => {
  const file = await exportFixture(SOLAR_YEAR, { format: 'csv', csvContent: 'analysis' });
  expect(Buffer.from(file.bytes).toString()).toMatch(/^Panels,Generation,2025-01-01,/m);
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingSubject } from '../../domain/billing/projected-cost';
import type { Statement } from '../../domain/billing/statement';
import { useFormatter } from '../../i18n/formatter-context';
import { Card, Section } from '../../ui/card';
import { FigureRow } from '../../ui/figure-row';
import { SegmentedControl } from '../../ui/form/segmented-control';
import { listBillRows } from './bill-rows';

interface BillLinesCardProps {
  subject: BillingSubject;
  statement: Statement;
}

export function BillLinesCard({ subject, statement }: BillLinesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [showsForecast, setShowsForecast] = useState(false);
  const { toDate, projection } = statement;
  const settlement = showsForecast ? (projection ?? toDate) : (toDate ?? projection);
  if (!settlement) return null;

  return (
    <Section title={t('billing.linesTitle')}>
      <Card>
        {toDate && projection && toDate.until < projection.until && (
          <SegmentedControl
            label={t('billing.linesTitle')}
            options={[
              { value: false, label: t('billing.soFar') },
              { value: true, label: t('billing.forecast') },
            ]}
            value={showsForecast}
            onChange={setShowsForecast}
          />
        )}
        {listBillRows(t, formatter, subject, settlement).map((row, index) => (
          <FigureRow key={index} {...row} />
        ))}
      </Card>
    </Section>
  );
}

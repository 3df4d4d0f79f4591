import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findBillingPeriod,
  getBillingPeriod,
  type BillingPeriod,
} from '../../domain/billing/billing-periods';
import type { BillingSubject } from '../../domain/billing/projected-cost';
import { getStatement } from '../../domain/billing/statement';
import { useFormatter } from '../../i18n/formatter-context';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, ResponsiveGrid, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { DeadlineNotices } from '../offers/deadline-notices';
import { TariffSection } from '../offers/tariff-section';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useToday } from '../shell/use-today';
import { AdvanceCard } from './advance-card';
import { BillLinesCard } from './bill-lines-card';
import { openContractEditor, useRouteContract } from './billing-routes';
import { CostBars } from './cost-bars';
import { describeOutlook } from './describe-billing';
import { MissingStartNotice } from './missing-start-notice';
import { ProjectionCard, ToDateCard } from './settlement-card';

export function BillingScreen(): ReactElement {
  const subject = useRouteContract();
  return subject ? (
    <ContractBilling key={subject.contract.id} subject={subject} />
  ) : (
    <NotFoundScreen />
  );
}

function ContractBilling({ subject }: { subject: BillingSubject }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { meter, contract } = subject;
  const currentIndex = findBillingPeriod(contract, useToday(), formatter.timeZone).index;
  const [selectedIndex, setSelectedIndex] = useState(Infinity);
  const period = getBillingPeriod(
    contract,
    Math.min(selectedIndex, currentIndex),
    formatter.timeZone,
  );
  const statement = getStatement(subject, period);
  const { toDate, projection, suggestion } = statement;
  const outlook = describeOutlook(t, formatter, contract, statement);

  return (
    <Screen
      width="wide"
      title={meter.name}
      subtitle={contract.name || t('billing.subtitle')}
      actions={
        <IconButton
          label={t('contracts.editTitle')}
          icon={Pencil}
          onPress={() => openContractEditor(contract.id)}
        />
      }
    >
      <DeadlineNotices contractId={contract.id} />
      <ResponsiveGrid>
        <Column>
          <Card>
            <Text role="heading" aria-level={2} variant="headlineSmall" tone={outlook.tone}>
              {outlook.text}
            </Text>
            {projection ? (
              <CostBars subject={subject} projection={projection} />
            ) : (
              <Text tone="muted">{t('billing.tooEarlyHint')}</Text>
            )}
          </Card>
          <PeriodStepper period={period} lastIndex={currentIndex} onChange={setSelectedIndex} />
          <MissingStartNotice subject={subject} statement={statement} />
          {toDate && toDate.until < period.end && (
            <ToDateCard subject={subject} period={period} settlement={toDate} />
          )}
          {projection && (
            <ProjectionCard subject={subject} period={period} settlement={projection} />
          )}
        </Column>
        <Column>
          {suggestion && period.index === currentIndex && (
            <AdvanceCard contract={contract} {...suggestion} />
          )}
          <BillLinesCard subject={subject} statement={statement} />
          <TariffSection subject={subject} />
        </Column>
      </ResponsiveGrid>
    </Screen>
  );
}

interface PeriodStepperProps {
  period: BillingPeriod;
  lastIndex: number;
  onChange: (index: number) => void;
}

function PeriodStepper({ period, lastIndex, onChange }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { index } = period;
  return (
    <Card isList>
      <Row gap="none">
        <IconButton
          label={t('billing.previousPeriod')}
          icon={ChevronLeft}
          disabled={index === 0}
          onPress={() => onChange(index - 1)}
        />
        <Column fill align="center">
          <Text aria-live="polite" variant="titleSmall">
            {formatDateRange(period)}
          </Text>
        </Column>
        <IconButton
          label={t('billing.nextPeriod')}
          icon={ChevronRight}
          disabled={index === lastIndex}
          onPress={() => onChange(index + 1)}
        />
      </Row>
    </Card>
  );
}

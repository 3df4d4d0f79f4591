import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findBilledMeterOn } from '../../domain/billing/billed-cost';
import { findCurrentBilling } from '../../domain/billing/household-balance';
import type { Meter } from '../../domain/meters/meter';
import { earnsIncome, getMeterFlow } from '../../domain/solar/meter-flow';
import { findSolarSystem } from '../../domain/solar/solar-system';
import { useFormatter } from '../../i18n/formatter-context';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useHousehold } from '../shell/store-context';
import { useToday } from '../shell/use-today';
import { openBilling, openNewContractForm } from './billing-routes';
import { describeOutlook } from './describe-billing';

/** Summarizes the meter's current bill, or offers to add a contract. */
export function MeterBillCard({ meter }: { meter: Meter }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const household = useHousehold();
  const today = useToday();
  const billing = findCurrentBilling(household, findBilledMeterOn(household, meter, today), today);
  if (!billing) {
    // No supplier bills own use or house use.
    if (meter.mode === 'virtual' && findSolarSystem(household, meter.id)) return null;
    const isIncome = earnsIncome(getMeterFlow(household, meter));
    return (
      <Card isList>
        <ListRow
          icon={ReceiptText}
          title={t('contracts.add')}
          description={t(isIncome ? 'solar.addContractDescription' : 'contracts.addDescription')}
          onPress={() => openNewContractForm(meter.id)}
        />
      </Card>
    );
  }

  const { contract, statement } = billing;
  const { text, tone } = describeOutlook(t, formatter, contract, statement);
  return (
    <Card isList>
      <ListRow
        icon={ReceiptText}
        tone={tone}
        title={text}
        description={contract.name || t('billing.subtitle')}
        onPress={() => openBilling(contract.id)}
      />
    </Card>
  );
}

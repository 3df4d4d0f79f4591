import { router } from 'expo-router';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasEnded, listContracts } from '../../domain/billing/contract-queries';
import { getCurrentBilling } from '../../domain/billing/household-balance';
import type { BillingSubject } from '../../domain/billing/projected-cost';
import { listHouseholdSavings } from '../../domain/billing/savings';
import { hasPurchases } from '../../domain/meters/meter';
import { sortRecords } from '../../domain/records';
import { useFormatter } from '../../i18n/formatter-context';
import { Button, type ButtonVariant } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { toMeterOption } from '../../ui/form/meter-option';
import { SelectSheet } from '../../ui/form/select-sheet';
import { ResponsiveGrid } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { openNewMeterForm } from '../meters/meter-routes';
import { DeadlineNotices } from '../offers/deadline-notices';
import { useHousehold } from '../shell/store-context';
import { useCurrentTime } from '../shell/use-current-time';
import { useToday } from '../shell/use-today';
import { HouseholdSolarLinks } from '../solar/solar-links';
import { openNewContractForm } from './billing-routes';
import { ContractCard } from './contract-card';
import { describeSavings } from './describe-billing';
import { HouseholdBalanceCard } from './household-balance-card';

export function BillsScreen(): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const today = useToday();
  const subjects = sortRecords(household.meters).flatMap((meter) =>
    listContracts(household, meter.id).map((contract) => ({ household, meter, contract })),
  );
  const isPast = ({ meter, contract }: BillingSubject): boolean =>
    meter.archived || hasEnded(contract, today);
  const sections = [
    { title: t('contracts.current'), subjects: subjects.filter((subject) => !isPast(subject)) },
    { title: t('contracts.past'), subjects: subjects.filter(isPast) },
  ].filter((section) => section.subjects.length > 0);

  return (
    <Screen
      isTab
      width="wide"
      title={t('billing.title')}
      floatingButton={subjects.length > 0 && <AddContractButton variant="floating" />}
    >
      {subjects.length === 0 && (
        <EmptyState
          icon={ReceiptText}
          title={t('billing.empty.title')}
          message={t('billing.empty.message')}
        >
          <AddContractButton variant="primary" />
        </EmptyState>
      )}
      <DeadlineNotices />
      <HouseholdBalanceCard />
      <HouseholdSolarLinks />
      {household.meters.length > 0 && <SavingsLink />}
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          <ResponsiveGrid>
            {section.subjects.map((subject) => (
              <ContractCard key={subject.contract.id} billing={getCurrentBilling(subject, today)} />
            ))}
          </ResponsiveGrid>
        </Section>
      ))}
    </Screen>
  );
}

/** Asks which meter the contract is for, unless there is only one. */
function AddContractButton({ variant }: { variant: ButtonVariant }): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const meters = sortRecords(useHousehold().meters).filter(
    (meter) => !meter.archived && !hasPurchases(meter),
  );
  if (meters.length === 0) {
    return (
      <Button
        variant={variant}
        icon={Plus}
        label={t('billing.empty.addMeter')}
        onPress={openNewMeterForm}
      />
    );
  }
  return (
    <>
      <Button
        variant={variant}
        icon={Plus}
        label={t('contracts.add')}
        onPress={() =>
          meters.length === 1 ? openNewContractForm(meters[0].id) : setIsChoosing(true)
        }
      />
      {isChoosing && (
        <SelectSheet
          title={t('contracts.chooseMeter')}
          options={meters.map(toMeterOption)}
          value=""
          onChange={openNewContractForm}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function SavingsLink(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const savings = listHouseholdSavings(useHousehold(), useCurrentTime());
  return (
    <Card isList>
      <ListRow
        icon={PiggyBank}
        title={t('savings.title')}
        description={
          savings.length > 0 ? describeSavings(t, formatter, savings) : t('savings.empty.title')
        }
        onPress={() => router.navigate('/savings')}
      />
    </Card>
  );
}

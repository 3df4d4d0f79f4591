import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeAdvance, findNextDueDate, getAdvanceAmount } from '../../domain/billing/advances';
import type { Contract } from '../../domain/billing/contract';
import type { Money } from '../../domain/billing/money';
import type { LocalDate } from '../../domain/time/local-date';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { Text } from '../../ui/text';
import { useToday } from '../shell/use-today';
import { useWrite } from '../shell/use-write';

interface AdvanceCardProps {
  contract: Contract;
  annualCost: Money;
  advance: Money;
}

export function AdvanceCard({ contract, annualCost, advance }: AdvanceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const dueOn = findNextDueDate(contract, useToday());
  return (
    <Section title={t('billing.advance.title')}>
      <Card>
        <Column gap="xs">
          <Text variant="headlineSmall">
            {t('billing.advance.amount', { amount: formatMoney(advance, 0) })}
          </Text>
          <Text tone="muted">
            {t('billing.advance.method', {
              annualCost: formatMoney(Math.abs(annualCost)),
              advanceCount: contract.advancesPerYear,
            })}
          </Text>
        </Column>
        {dueOn !== null && <AdvanceAdoption contract={contract} advance={advance} dueOn={dueOn} />}
      </Card>
    </Section>
  );
}

interface AdvanceAdoptionProps {
  contract: Contract;
  advance: Money;
  dueOn: LocalDate;
}

function AdvanceAdoption({ contract, advance, dueOn }: AdvanceAdoptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatLocalDate } = useFormatter();
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const change = { amount: formatMoney(advance, 0), date: formatLocalDate(dueOn) };
  const currentAdvance = getAdvanceAmount(contract, dueOn);
  if (currentAdvance === advance)
    return <Text tone="positive">{t('billing.advance.matches', change)}</Text>;

  const saveContract = (record: Contract): Promise<boolean> =>
    write((writer) => writer.saveRecords('contracts', [record]));
  const adoptAdvance = async (): Promise<void> => {
    if (!(await saveContract(changeAdvance(contract, dueOn, String(advance))))) return;
    showSnackbar(t('billing.advance.adopted'), {
      label: t('common.undo'),
      onPress: () => void saveContract(contract),
    });
  };
  return (
    <>
      <Text>{t('billing.advance.current', { amount: formatMoney(currentAdvance) })}</Text>
      <Button label={t('billing.advance.adopt', change)} onPress={() => void adoptAdvance()} />
    </>
  );
}

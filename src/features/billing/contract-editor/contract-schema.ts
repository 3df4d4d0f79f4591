import type { TFunction } from 'i18next';
import {
  array,
  boolean,
  mixed,
  object,
  string,
  type AnyObjectSchema,
  type Schema,
  type TestContext,
} from 'yup';

import { findOverlappingContract } from '../../../domain/billing/contract-queries';
import type { BillingSubject } from '../../../domain/billing/projected-cost';
import type { Formatter } from '../../../i18n/formatter';
import { createDateSchema } from '../../../ui/form/date-schema';
import { createNumberSchema } from '../../../ui/form/number-input';
import { createFactorsSchema } from '../../meter-editor/factor-form';
import { describeTerm } from '../describe-billing';
import type { ContractFormValues } from './contract-form';
import type { PricesValues } from './prices-form';

const MAX_TAX_PERCENT = 100;

// `context.from` lists the objects that enclose the tested field, innermost first.

function getFormValues(context: TestContext): ContractFormValues {
  return context.from?.at(-1)?.value as ContractFormValues;
}

function createPricesSchema(t: TFunction, hasTariffs: boolean): Schema {
  const unitPrice = createNumberSchema(t, { isRequired: true });
  const threshold = createNumberSchema(t, { isRequired: true, sign: 'positive' }).test(
    'unique',
    t('contracts.errors.duplicateTier'),
    ({ value }, context) => {
      const { tiers } = context.from?.at(1)?.value as PricesValues;
      return value === null || tiers.filter((tier) => tier.threshold.value === value).length === 1;
    },
  );
  return object({
    unitPrice,
    lowPrice: createNumberSchema(t, { isRequired: hasTariffs }),
    basePrice: createNumberSchema(t),
    tiers: array(object({ threshold, unitPrice })),
    charges: array(object({ name: string().matches(/\S/, t('form.nameRequired')), unitPrice })),
  });
}

function createChangeDateSchema(t: TFunction, listName: 'priceChanges' | 'advanceChanges'): Schema {
  return createDateSchema(t, { isRequired: true })
    .test(
      'inTerm',
      t('contracts.errors.changeBeforeStart'),
      (date, context) => date === '' || date >= getFormValues(context).startsOn,
    )
    .test('unique', t('contracts.errors.duplicateChange'), (date, context) => {
      const changes: { from: string }[] = getFormValues(context)[listName];
      return date === '' || changes.filter((change) => change.from === date).length === 1;
    });
}

export function createContractFormSchema(
  t: TFunction,
  formatter: Formatter,
  { household, meter, contract }: BillingSubject,
): AnyObjectSchema {
  const startsOn = createDateSchema(t, { isRequired: true }).test('disjoint', (date, context) => {
    const endsOn = getFormValues(context).endsOn || null;
    const other = findOverlappingContract(household, { ...contract, startsOn: date, endsOn });
    if (date === '' || !other) return true;
    return context.createError({
      message: t('contracts.errors.overlap', { term: describeTerm(t, formatter, other) }),
    });
  });
  return object({
    startsOn,
    endsOn: createDateSchema(t).test(
      'ordered',
      t('form.endBeforeStart'),
      (date, context) => date === '' || date >= getFormValues(context).startsOn,
    ),
    prices: createPricesSchema(t, meter.hasTariffs),
    priceChanges: array(
      object({
        from: createChangeDateSchema(t, 'priceChanges'),
        prices: createPricesSchema(t, meter.hasTariffs),
      }),
    ),
    isConverted: boolean().test(
      'hasFactor',
      t('contracts.errors.factorRequired'),
      (isConverted, context) => !isConverted || getFormValues(context).factors.length > 0,
    ),
    factors: mixed().when('isConverted', { is: true, then: () => createFactorsSchema(t) }),
    taxPercent: createNumberSchema(t).test(
      'percent',
      t('contracts.errors.taxTooHigh'),
      ({ value }) => Number(value) <= MAX_TAX_PERCENT,
    ),
    bonus: createNumberSchema(t),
    advance: createNumberSchema(t),
    advanceChanges: array(
      object({
        from: createChangeDateSchema(t, 'advanceChanges'),
        amount: createNumberSchema(t, { isRequired: true }),
      }),
    ),
  });
}

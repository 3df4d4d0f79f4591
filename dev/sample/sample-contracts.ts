import { createContract, createPrices, type Contract } from '../../src/domain/billing/contract';
import { addDays, toLocalDate, type LocalDate } from '../../src/domain/time/local-date';
import { getPeriodStart } from '../../src/domain/time/periods';
import type { Instant } from '../../src/domain/time/time-range';

/** Each contract is at a different point of its billing year at `now`. */
export function createSampleContracts(now: Instant, timeZone: string): Contract[] {
  const getMonthStart = (monthOffset: number): LocalDate =>
    toLocalDate(getPeriodStart(now, 'month', timeZone, monthOffset), timeZone);
  return [
    createContract({
      id: 'power-previous',
      meterId: 'power',
      name: 'Grundversorgung',
      startsOn: getMonthStart(-45),
      endsOn: addDays(getMonthStart(-9), -1),
      prices: createPrices('0.3815', { basePrice: '13.5' }),
      advance: '115',
    }),
    createContract({
      id: 'power-current',
      meterId: 'power',
      name: 'Ökostrom Klassik',
      startsOn: getMonthStart(-9),
      prices: createPrices('0.3149', { basePrice: '12.9' }),
      bonus: '60',
      advance: '102',
      dueDay: 15,
    }),
    createContract({
      id: 'gas-current',
      meterId: 'gas-kwh',
      name: 'Stadtwerke Erdgas',
      startsOn: getMonthStart(-43),
      prices: createPrices('0.109', { basePrice: '165', basePriceUnit: 'year' }),
      priceChanges: [
        {
          from: getMonthStart(-3),
          prices: createPrices('0.1215', { basePrice: '165', basePriceUnit: 'year' }),
        },
      ],
      advance: '165',
      advancesPerYear: 11,
    }),
    createContract({
      id: 'wallbox-current',
      meterId: 'wallbox',
      name: 'Autostrom',
      startsOn: getMonthStart(-17),
      prices: createPrices('0.312', { lowPrice: '0.238', basePrice: '6.5' }),
      advance: '58',
    }),
    createContract({
      id: 'water-current',
      meterId: 'water',
      name: 'Wasserverband',
      startsOn: getMonthStart(-46),
      prices: createPrices('2.15', {
        basePrice: '7.8',
        charges: [{ name: 'Abwasser', unitPrice: '2.68' }],
      }),
      advance: '62',
    }),
  ];
}

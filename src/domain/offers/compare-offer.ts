import { sum } from 'd3-array';

import { sumMoney, type Money } from '../billing/money';
import { getSeasonKind, projectTwelveMonths, type BillingSubject } from '../billing/projected-cost';
import { getMeterCurve } from '../curve/meter-curve';
import { getSeasonModel } from '../forecast/season-model';
import type { LocalDate } from '../time/local-date';
import type { OfferTerms } from './offer';

export interface AnnualProjection {
  /** In the billed unit. */
  quantity: number;
  /** Negative for feed-in. */
  cost: Money;
}

export interface OfferComparison {
  /** Includes the offer's bonus. Negative for feed-in. */
  offerCost: Money;
  /** Positive if the household is better off under the offer. */
  advantage: Money;
  /** Null if the offer has no bonus. */
  advantageWithoutBonus: Money | null;
}

function projectYear(subject: BillingSubject, today: LocalDate): AnnualProjection {
  const bills = projectTwelveMonths(subject, today);
  return {
    quantity: sum(bills, (bill) => bill.quantity),
    cost: sumMoney(bills.map((bill) => bill.total)),
  };
}

/** Projects the twelve months from `today`. Null while it is too early for a forecast. */
export function projectPresentContract(
  subject: BillingSubject,
  today: LocalDate,
): AnnualProjection | null {
  const { household, meter } = subject;
  const curve = getMeterCurve(household, meter);
  const { isTooEarly } = getSeasonModel(curve, getSeasonKind(subject), household.settings.timeZone);
  return isTooEarly ? null : projectYear(subject, today);
}

/** Prices the same forecast use under both terms. Null while it is too early for a forecast. */
export function compareOffer(
  subject: BillingSubject,
  { prices, taxPercent, bonus }: OfferTerms,
  today: LocalDate,
): OfferComparison | null {
  const present = projectPresentContract(subject, today);
  if (!present) return null;
  const contract = { ...subject.contract, prices, taxPercent, priceChanges: [] };
  const regularCost = projectYear({ ...subject, contract }, today).cost;
  const offerCost = sumMoney([regularCost, -Number(bonus ?? 0)]);
  return {
    offerCost,
    advantage: sumMoney([present.cost, -offerCost]),
    advantageWithoutBonus:
      offerCost === regularCost ? null : sumMoney([present.cost, -regularCost]),
  };
}

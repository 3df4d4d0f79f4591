import { router } from 'expo-router';

/** Edits the offer with `offerId`, or adds one. */
export function openOfferForm(contractId: string, offerId?: string): void {
  router.navigate({ pathname: `/contracts/${contractId}/offer`, params: { offerId } });
}

export function openNoticePeriodForm(contractId: string): void {
  router.navigate(`/contracts/${contractId}/notice`);
}

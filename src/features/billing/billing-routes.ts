import { router, useLocalSearchParams } from 'expo-router';

import type { BillingSubject } from '../../domain/billing/projected-cost';
import { findMeter } from '../../domain/household';
import { useHousehold } from '../shell/store-context';

/** Returns the contract that the current route names with its meter, unless either is missing. */
export function useRouteContract(): BillingSubject | null {
  const { contractId } = useLocalSearchParams<{ contractId: string }>();
  const household = useHousehold();
  const contract = household.contracts.find(({ id }) => id === contractId);
  const meter = contract && findMeter(household, contract.meterId);
  return contract && meter ? { household, meter, contract } : null;
}

export function getBillingRoute(contractId: string): string {
  return `/contracts/${contractId}`;
}

export function openBilling(contractId: string): void {
  router.navigate(getBillingRoute(contractId));
}

export function openContractEditor(contractId: string): void {
  router.navigate(`/contracts/${contractId}/edit`);
}

export function openNewContractForm(meterId: string): void {
  router.navigate({ pathname: '/contracts/new', params: { meterId } });
}

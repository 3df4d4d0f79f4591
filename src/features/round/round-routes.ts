import { router, useLocalSearchParams } from 'expo-router';

import type { RoundScope } from '../../domain/readings/reading-round';

export function openRound(scope: RoundScope): void {
  const groupId = (scope.type === 'group' && scope.groupId) || undefined;
  router.navigate({ pathname: '/round', params: { scope: scope.type, groupId } });
}

export function useRouteScope(): RoundScope {
  const { scope, groupId = null } = useLocalSearchParams<{ scope?: string; groupId?: string }>();
  return scope === 'group' ? { type: 'group', groupId } : { type: 'due' };
}

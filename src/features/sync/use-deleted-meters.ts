import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listDeletedMetersWithEntries, type DeletedMeter } from '../../db/sync/deleted-meters';
import { HOUSEHOLD_QUERY_KEY, useStore } from '../shell/store-context';

export function useDeletedMetersQuery(): UseQueryResult<DeletedMeter[]> {
  const store = useStore();
  return useQuery({
    queryKey: [HOUSEHOLD_QUERY_KEY, 'deletedMeters'],
    queryFn: () =>
      store.read((database) => listDeletedMetersWithEntries(database, store.getHousehold())),
  });
}

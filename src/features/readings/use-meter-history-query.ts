import { useInfiniteQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listLatestReadings } from '../../db/reading-queries';
import type { Meter } from '../../domain/meters/meter';
import { listHistoryEntries, type HistoryEntry } from '../../domain/readings/history';
import { HOUSEHOLD_QUERY_KEY, useHousehold, useStore } from '../shell/store-context';

const PAGE_SIZE = 100;

interface MeterHistoryQuery {
  /** Newest first. Undefined until the first page has loaded. */
  entries: HistoryEntry[] | undefined;
  loadMore: () => void;
}

function getQueryKey(meter: Meter): QueryKey {
  return [HOUSEHOLD_QUERY_KEY, 'readings', meter.id];
}

/** Returns a function that resolves once an open list of `meter` holds the last write. */
export function useHistoryRefresh(meter: Meter): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({ queryKey: getQueryKey(meter) }, { cancelRefetch: false });
}

export function useMeterHistoryQuery(meter: Meter): MeterHistoryQuery {
  const store = useStore();
  const household = useHousehold();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: getQueryKey(meter),
    queryFn: ({ pageParam: offset }) =>
      store.read((database) =>
        listLatestReadings(database, meter.id, { offset, limit: PAGE_SIZE }),
      ),
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    throwOnError: true,
  });
  const entries = useMemo(
    () =>
      data && listHistoryEntries(household, meter, data.pages.flat(), { isComplete: !hasNextPage }),
    [household, meter, data, hasNextPage],
  );
  const loadMore = (): void => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
  return { entries, loadMore };
}

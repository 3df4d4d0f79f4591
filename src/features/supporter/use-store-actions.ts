import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { SupporterStore, SupporterTier } from '../../cloud/supporter-store';
import { useLanguage } from '../../i18n/use-language';
import { useKeyStore } from '../backup/backup-context';
import { useDevice } from '../shell/services';
import { SUPPORTER_STATUS_QUERY_KEY } from './use-supporter-status';

/** A tier stands for its purchase. */
type StoreAction = SupporterTier | 'claimFreeOffer' | 'manage';

export interface StoreActions {
  runAction: (action: StoreAction) => void;
  pendingAction: StoreAction | null;
}

/** No action sets the tier: afterwards, the status is fetched from the store again. */
export function useStoreActions(
  supporters: SupporterStore,
  onError: (error: Error) => void,
): StoreActions {
  const language = useLanguage();
  const { storePage } = useDevice();
  const keyStore = useKeyStore();
  const queryClient = useQueryClient();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (action: StoreAction) => {
      const { token } = await keyStore.getKeys();
      if (action === 'claimFreeOffer') return supporters.claimFreeOffer(token);

      const options = { language, returnTo: storePage.returnTo };
      const url = await (action === 'manage'
        ? supporters.startManagement(token, options)
        : supporters.startPurchase(token, action, options));
      if (url) await storePage.openPage(url);
    },
    onError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: SUPPORTER_STATUS_QUERY_KEY }),
  });
  return { runAction: mutate, pendingAction: isPending ? variables : null };
}

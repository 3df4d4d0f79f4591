type HistoryGuard = (isEnabled: boolean, confirmLeaving: () => Promise<boolean>) => void;

/** A phone has no browser history. */
export const useHistoryGuard: HistoryGuard = () => undefined;

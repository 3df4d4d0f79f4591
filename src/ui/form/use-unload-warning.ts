/** A phone has no page that can be closed or reloaded. */
export const useUnloadWarning: (isEnabled: boolean) => void = () => undefined;

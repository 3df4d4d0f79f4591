import { usePrompt } from './prompt';

/** Returns an error handler that explains the error in a dialog headed `title`. */
export function useFailurePrompt(
  title: string,
  describeFailure: (error: unknown) => string,
): (error: unknown) => void {
  const showPrompt = usePrompt();
  return (error) => void showPrompt({ title, message: describeFailure(error), choices: [] });
}

let openCount = 0;

/**
 * Runs an operation that shows a picker, a share sheet or a permission prompt. Android reports
 * the app as in the background meanwhile, which must not count as the user leaving it.
 */
export async function runWithSystemUi<Result>(operation: () => Promise<Result>): Promise<Result> {
  openCount++;
  try {
    return await operation();
  } finally {
    openCount--;
  }
}

export function isSystemUiOpen(): boolean {
  return openCount > 0;
}

/**
 * Returns the index of the first of `sortedValues` that is greater than `value`. Without a JIT this
 * is faster than d3's `bisectRight`, which calls a comparator at each step.
 */
export function findUpperBound(sortedValues: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle] <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}

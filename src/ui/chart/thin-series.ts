/** The positions of a series that share one column of pixels. */
export interface SeriesColumn {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** The positions of the smallest and the largest value, or `startIndex` if all are NaN. */
  minIndex: number;
  maxIndex: number;
}

/** Splits `values` into at most `maxColumnCount` columns, keeping the extremes of each. */
export function thinSeries(values: Float64Array, maxColumnCount: number): SeriesColumn[] {
  const valueCount = values.length;
  const columnCount = Math.max(1, Math.min(valueCount, Math.floor(maxColumnCount)));
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const startIndex = Math.floor((columnIndex * valueCount) / columnCount);
    const endIndex = Math.floor(((columnIndex + 1) * valueCount) / columnCount);
    const column = { startIndex, endIndex, minIndex: startIndex, maxIndex: startIndex };
    let min = Infinity;
    let max = -Infinity;
    for (let index = startIndex; index < endIndex; index++) {
      const value = values[index];
      if (value < min) {
        min = value;
        column.minIndex = index;
      }
      if (value > max) {
        max = value;
        column.maxIndex = index;
      }
    }
    return column;
  });
}

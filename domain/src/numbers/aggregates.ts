export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the arithmetic mean, which is NaN when `values` is empty. */
export function averageValues(values: readonly number[]): number {
  return sumValues(values) / values.length;
}

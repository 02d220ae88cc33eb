/** Enough significant digits for any clinical value, and few enough to discard floating-point error. */
const SIGNIFICANT_DIGITS = 12;

/** Rounds a tie away from zero, judged on the decimal value: 80 / 1.6² gives 31.3 although its double is 31.2499…. */
export function roundHalfUp(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(SIGNIFICANT_DIGITS))) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

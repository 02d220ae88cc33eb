/** Enough significant digits for any clinical value, and few enough to discard floating-point error. */
const SIGNIFICANT_DIGITS = 12;

const LAST_DIGIT_WEIGHT = 10 ** (1 - SIGNIFICANT_DIGITS);

/** Rounds a tie away from zero, judged on the decimal value: 80 / 1.6² gives 31.3 although its double is 31.2499…. */
export function roundHalfUp(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  const scaled = Math.abs(value) * scale;
  // `toPrecision` is slow, and changes the result only this close to a tie.
  const isNearTie = Math.abs((scaled % 1) - 0.5) <= scaled * LAST_DIGIT_WEIGHT;
  const magnitude = Math.round(isNearTie ? Number(scaled.toPrecision(SIGNIFICANT_DIGITS)) : scaled) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

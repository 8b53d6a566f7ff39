export function sum(values: readonly number[]): number {
  let total = 0;
  for (let i = 0, n = values.length; i < n; i++) total += values[i]!;
  return total;
}

/** Adds whole parts and fractions apart, or thousands of additions to a large total would wear its cents away. */
export function sumOfAmounts(amounts: readonly number[]): number {
  let [wholes, fractions] = [0, 0];
  for (let i = 0; i < amounts.length; i++) {
    const whole = Math.trunc(amounts[i]!);
    wholes += whole;
    fractions += amounts[i]! - whole;
  }
  return wholes + fractions;
}

export const mean = (values: readonly number[]): number => sum(values) / values.length;

export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

/** The sample deviation (n − 1) over the mean: 0.1 for 90, 100 and 110. All zeros give 0. */
export function coefficientOfVariation(values: readonly number[]): number {
  const centre = mean(values);
  if (centre === 0 || values.length < 2) return 0;
  let squares = 0;
  for (let i = 0; i < values.length; i++) squares += (values[i]! - centre) ** 2;
  return Math.sqrt(squares / (values.length - 1)) / centre;
}

const PRECISION = 1e-15;
const MAX_ITERATIONS = 500;

/** ln Γ(z), by Stirling's series once the recurrence Γ(z + 1) = zΓ(z) has carried z past 15. */
function logGamma(z: number): number {
  let carried = 1;
  let x = z;
  for (; x < 15; x++) carried *= x;
  const u = 1 / (x * x);
  const series = (1 / 12 - u * (1 / 360 - u * (1 / 1260 - u * (1 / 1680 - u / 1188)))) / x;
  return (x - 0.5) * Math.log(x) - x + Math.log(2 * Math.PI) / 2 + series - Math.log(carried);
}

const logBeta = (a: number, b: number) => logGamma(a) + logGamma(b) - logGamma(a + b);

/** The regularised incomplete beta function, by its continued fraction on the side where that is quick. */
function incompleteBeta(x: number, a: number, b: number): number {
  const isMirrored = x > (a + 1) / (a + b + 2);
  return isMirrored ? 1 - betaFraction(1 - x, b, a) : betaFraction(x, a, b);
}

function betaFraction(x: number, a: number, b: number): number {
  if (x <= 0) return 0;
  let fraction = 1;
  let upper = 1;
  let lower = 0;
  for (let i = 1; i < MAX_ITERATIONS; i++) {
    const m = Math.floor(i / 2);
    const numerator = (x * (i % 2 ? -(a + m) * (a + b + m) : m * (b - m))) / ((a + i - 1) * (a + i));
    lower = 1 / (1 + numerator * lower);
    upper = 1 + numerator / upper;
    fraction *= upper * lower;
    if (Math.abs(upper * lower - 1) < PRECISION) break;
  }
  return Math.exp(a * Math.log(x) + b * Math.log1p(-x) - logBeta(a, b)) / (a * fraction);
}

/** The chance of an F at least this large: 0.05 for 19 on 2 and 2 degrees of freedom. */
export const fTail = (f: number, numeratorDf: number, denominatorDf: number): number =>
  incompleteBeta(denominatorDf / (denominatorDf + numeratorDf * f), denominatorDf / 2, numeratorDf / 2);

/** The two-sided p-value of Student's t: 0.5 for 1 on one degree of freedom. */
export const tTails = (t: number, df: number): number => fTail(t * t, 1, df);

/** The t that holds `confidence` between −t and t: 3.0777 for 80 % on one degree of freedom. */
export function tCritical(confidence: number, df: number): number {
  const logScale = -logBeta(df / 2, 0.5) - Math.log(df) / 2;
  // The tails fall convexly, so Newton's method climbs from 0 to the root without overshooting.
  let t = 0;
  for (let i = 0; i < MAX_ITERATIONS; i++) {
    const density = Math.exp(logScale - ((df + 1) / 2) * Math.log1p((t * t) / df));
    const move = (tTails(t, df) - (1 - confidence)) / (2 * density);
    t += move;
    if (Math.abs(move) < 1e-9 * t) break;
  }
  return t;
}

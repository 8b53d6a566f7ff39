import type { ConstantNames } from './constantsSheet';

/** The rounding rule for a figure: the formula of its step, and that of the figure rounded to a step. */
export function roundingOf(figure: string, isAutomatic: string, constants: ConstantNames) {
  const settled = `ROUND(${figure},${constants.settledDecimals})`;
  // The app's slack: in billions, binary arithmetic is out by more than five decimals settle.
  const lifted = `(${settled}+MIN(${figure}/10^14,0.005))`;
  const byMode = (auto: string, none: string) => `IF(${isAutomatic}=1,${auto},${none})`;
  return {
    step: byMode(`VLOOKUP(${settled},${constants.bands},2,TRUE)`, constants.unroundedStep),
    to: (step: string) =>
      byMode(`ROUND(${lifted}/${step},0)*${step}`, `ROUND(${settled},ROUND(-LOG10(${step}),0))`),
  };
}

export const inCents = (figure: string, constants: ConstantNames): string =>
  `ROUND(ROUND(${figure},${constants.settledDecimals}),2)`;

/** A liquidation value: the rounded share, but never above the whole. */
export const shareOf = (whole: string, share: string, rounded: string): string =>
  `IF(${share}=1,${whole},MIN(${whole},${rounded}))`;

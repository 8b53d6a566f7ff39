export const results = {
  results: {
    title: 'Results',
    finalValue: 'Final value',
    noFinalValue: 'No final value yet',
    roundedTo: 'Rounded to the nearest {{step}}',
    roundingStep: 'Rounding step',
    methodValues: 'Method values',
    tickToOverride: 'Tick to override',
    recommendedAverage: 'Recommended average',
    recommended: 'Recommended',
    manualAverage: 'Manual average',
    overridden: 'Manual override: the appraiser chose which methods enter the average.',
    useRecommendation: 'Use the recommendation',
    rule: {
      single: 'Only {{method}} has a value, so it is the average.',
      agreement:
        '{{number}} methods agree, varying by {{variation}} against a limit of {{limit}}{{leftOut}}.',
      medianPair:
        'No two methods agree within {{limit}}, so the two closest to the median are averaged: {{methods}}.',
    },
    leftOut_one: '; {{methods}} is left out',
    leftOut_other: '; {{methods}} are left out',
    staysDraft: 'A field is missing or wrong, so this stays a draft.',
    notReported: '{{name}} is ticked but has no value, so the report leaves it out.',
    check: 'Check: {{name}}',
    reportDetails: 'Report details',
    standardDisclaimer:
      'These results are technical support. Qualified professionals must interpret them under the applicable standards.',
    restoreDisclaimer: 'Restore the standard text',
    disclaimerRestored: 'Standard text restored',
    pdf: 'PDF',
    excel: 'Excel',
    needsFinalValue: 'There is no final value to report. {{cause}}',
  },
  question: {
    market: {
      kept: 'The market methods give {{value}}. The appraiser saw that figure and kept the recommended average of {{recommended}}.',
    },
    condition: {
      kept: 'The methods that weigh condition give {{value}}. The appraiser saw that figure and kept the recommended average of {{recommended}}.',
    },
  },
  weighing: {
    sentence: 'The appraiser weighed the methods: {{shares}}.',
  },
  liquidation: {
    share: '{{percent}} % of the final value',
  },
  adopted: {
    title: 'Adopt your own value',
    hint: 'Your figure becomes the final value to the cent. The report shows it with your reason, beside the calculated value.',
    flag: 'Adopted by the appraiser',
    calculated: 'Calculated value',
    moved: 'Since you adopted this figure, the calculated value has moved from {{before}} to {{now}}.',
    keep: 'Keep my figure',
    remove: 'Use the calculated value',
    removed: 'Adopted value removed',
  },
  signer: {
    title: 'Who signs',
    nobody: 'The signature line has no name.',
    useOwn: 'Use the signer in this device’s Settings',
    changed: 'Signer changed',
    enterName: 'Enter your name in Settings',
    question: 'Who signs this valuation?',
    questionHint: 'It was completed without a signer. This device’s Settings name:',
    sign: 'Use this signer',
    leaveBlank: 'Leave the name blank',
  },
  basis: {
    market: 'Market value',
    fair: 'Fair value',
    depreciatedReplacementCost: 'Depreciated replacement cost',
    orderlyLiquidation: 'Orderly liquidation value',
    forcedLiquidation: 'Forced liquidation value',
  },
  rounding: {
    auto: 'Automatic',
    none: 'None',
  },
  note: {
    pastUsefulLife:
      'The asset has reached its useful life, so depreciation leaves little more than salvage. If it still works, say how long it has left.',
    methodsDisagree:
      'No two methods agree, so the recommendation is weak. Check their inputs, or choose which to average.',
    fewComparables: 'Only {{rows}} comparables; {{safer}} or more are safer.',
    wrongSign: 'In these comparables, price rises with age or with usage. Look for a mistyped or unlike row.',
    extrapolation: 'The subject lies outside the range of the comparables. Add some that are closer to it.',
    wideInterval:
      'The 80 % confidence interval is wider than half the value. Add comparables, or remove those that fit worst.',
    roundsToZero: 'The average is above 0 but rounds to 0.',
  },
  remedy: {
    remainingLife: 'Enter the remaining life',
    applyLife: 'Update the useful life',
    average: 'Choose what to average',
    comparables: 'Review the comparables',
    rounding: 'Turn rounding off',
  },
} as const;

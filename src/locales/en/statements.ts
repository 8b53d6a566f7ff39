export const statements = {
  statements: {
    title: 'Statements',
    hint: 'The report says this in your name. Tap a text to change it.',
    definitions: 'Definitions of value',
    notUsed: 'Approaches not used',
    until: '{{period}}, until {{date}}',
    dateOnCompletion: 'The day it is completed',
    dateAndValidity: 'Report date and validity',
    dateNotPrinted: 'Not printed while the asset is marked as not inspected.',
    contact: 'Contact',
    notUsedLabel: '{{approach}} (not used)',
    definitionLabel: '{{value}} (definition)',
    dateHint: 'If blank, the day it is completed.',
    inspectionUnsaid: 'Not stated. The report will not say whether the asset was inspected.',
    inspectedMyself: 'I inspected it myself',
    leftOut: 'Left out of the report',
    emptyHint: 'Empty it to leave it out of the report.',
    standard: 'Standard text',
    keep: 'Keep for new valuations',
    kept: 'Kept in Settings for new valuations',
    predates:
      'This valuation was completed without the scope of work, definitions or certification, so its report has none. Adding them makes it a draft until you save it again.',
    add: 'Add the statements',
    added: 'Statements added',
  },
  standardText: {
    scopeOfWork:
      'The work was to identify the asset, review the information in this report and estimate its value at the valuation date. Unless stated, it included no tests, dismantling, or check of ownership or debts.',
    marketDefinition:
      'The most likely price on the valuation date between an independent buyer and seller, both informed and neither under pressure, after a normal time on sale.',
    fairDefinition:
      'What the owner would receive on the valuation date from an ordinary, unforced sale in the market where such assets are usually traded.',
    depreciatedReplacementCostDefinition:
      'The cost on the valuation date of an equivalent new asset, less the value lost to age, wear and obsolescence.',
    orderlyLiquidationDefinition:
      'The likely amount, before selling costs, if the owner must sell the asset as it is and where it is, with reasonable time to find a buyer.',
    forcedLiquidationDefinition:
      'The likely amount, before selling costs, if the owner must sell the asset at once, as it is and where it is, as at an auction.',
    marketNotUsed: 'Deriving a value from the prices of similar assets was outside the scope of this work.',
    costNotUsed: 'Deriving a value from the cost new, less depreciation, was outside the scope of this work.',
    incomeNotUsed: 'No income was attributed to the asset on its own.',
    certification:
      'I have no interest in the asset, and expect to have none.\nMy fee does not depend on the value reported.',
  },
  inspection: { inspected: 'Inspected', notInspected: 'Not inspected' },
  inspected: {
    not: 'The asset was not inspected.',
    plainly: 'The asset was inspected.',
    on: 'The asset was inspected on {{date}}.',
    by: 'The asset was inspected by {{name}}.',
    byOn: 'The asset was inspected on {{date}} by {{name}}.',
  },
  validity: {
    P15D: '15 days',
    P30D: '30 days',
    P45D: '45 days',
    P60D: '60 days',
    P90D: '90 days',
    P6M: '6 months',
    P12M: '1 year',
    P24M: '2 years',
  },
} as const;

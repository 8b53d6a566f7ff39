export const projectReport = {
  /** What a project's report says in place of the string with the same key. */
  ofMany: {
    standardText: {
      scopeOfWork:
        'The work was to identify the assets in the schedule, review the information in this report and estimate their value at the valuation date. Unless stated, it included no tests, dismantling, audit of the recorded costs, or check of ownership or debts.',
      depreciatedReplacementCostDefinition:
        'The cost on the valuation date of equivalent new assets, less the value lost to age, wear and obsolescence.',
      orderlyLiquidationDefinition:
        'The likely amount, before selling costs, if the owner must sell the assets as they are and where they are, with reasonable time to find buyers.',
      forcedLiquidationDefinition:
        'The likely amount, before selling costs, if the owner must sell the assets at once, as they are and where they are, as at an auction.',
      incomeNotUsed: 'No income was attributed to the assets, singly or together.',
      certification:
        'I have no interest in any of the assets, and expect to have none.\nMy fee does not depend on the values reported.',
    },
    inspected: {
      not: 'The assets were not inspected.',
      plainly: 'A site visit was made.',
      on: 'A site visit was made on {{date}}.',
      by: 'A site visit was made by {{name}}.',
      byOn: 'A site visit was made on {{date}} by {{name}}.',
    },
  },
  assetsSeen: {
    tally: '{{seen}} of {{all}}',
    label: 'Assets inspected',
    all: 'Every asset in the schedule was inspected.',
    some: 'Assets in the schedule that were inspected: {{seen}} of {{all}}. The rest are marked as not inspected; their existence and condition are assumed.',
    none: 'No asset in the schedule is recorded as inspected. Their existence and condition are assumed.',
  },
  projectReport: {
    progress: 'Progress of the report',
    totalValue: 'Total value',
    noTotal: 'No asset has a value yet.',
    noShare: 'Some assets have no percentage for this liquidation, so it has no total.',
    lacks_one: 'This total lacks {{total}} asset, which has no value yet.',
    lacks_other: 'This total lacks {{total}} assets, which have no value yet.',
    assets: 'Assets',
    outside: 'Outside the total',
    summary: 'Summary',
    byClass: 'By class ({{currency}})',
    byPlace: 'By location ({{currency}})',
    noPlace: 'No location given',
    costNew: 'Cost new',
    lackingHint: 'The assets that a sum lacks have no value yet. They are listed after the reconciliation.',
    partial: 'Not every asset has this figure, so the sum covers only those that do.',
    method: 'Method and assumptions',
    premise: {
      inUse: 'The assets are valued as installed and in use where they stand.',
      removal: 'The assets are valued for removal, to be used elsewhere.',
    },
    byClassMethod:
      'Unless its line says otherwise, an asset is valued by the cost approach: its cost new, less depreciation along its class’s curve and any obsolescence. The cost C is today’s price new, the sum of its cost lines, or a historical cost, which is indexed from its acquisition (I₀) to today (I₁). A foreign cost is converted at the rate r. The age e runs from the year made, or else acquired, to {{year}}; it and the useful life T are in years. The curve gives the percent good g, the share of its cost new that the asset keeps, with s its salvage.',
    blanks:
      'Where a line leaves them blank, I₁ ÷ I₀ and r are 1, and functional (o₁) and economic (o₂) obsolescence are 0.',
    usedMethod:
      'A second-hand price is also divided by g₀, the percent good at the age and condition when bought, so that it is not depreciated twice.',
    ownMethod:
      'An asset marked “Own methods” takes the average of the methods named on its line, times its quantity.',
    adoptedMethod:
      'An adopted value is the appraiser’s own figure for one unit. Its line is that times its quantity, to the cent.',
    rounding: {
      auto: 'Each line is rounded once, half up, to the step for its size. Totals are sums of lines, and are not rounded again.',
      none: 'Each line is rounded once, half up, to the cent. Totals are sums of lines.',
    },
    steps: 'Step by value of the line',
    liquidation:
      'A liquidation value is a percentage of the line, rounded by the same rule and never above the line. The percentage is the line’s own, or else its class’s, or else the project’s.',
    limitOf: { marstonAgg: 'f = x if i = 0' },
    lineValue: 'Value of the line',
    classes: 'Assumptions of each class',
    classesHint: 'They apply wherever a line shows no figure of its own.',
    series: 'Price indices',
    lastPeriod: 'Last period',
    yearly: '{{percent}} a year',
    yearlyHint:
      'With a yearly percentage, I₀ is 100 and I₁ compounds it for each year since the acquisition.',
    meanHint: 'Where only the year of acquisition is known, I₀ is the mean of that year’s points.',
    stale:
      '{{name}} ends more than twelve months before the valuation date. Its last point is taken as current.',
    list: {
      missing: 'Assets not found',
      excluded: 'Excluded assets',
      unregistered: 'Assets not in the register',
      unvalued: 'Unvalued assets',
    },
    listHint: {
      missing: 'They were looked for and not found, and are outside every total.',
      excluded: 'They were left out for the reason given, and are outside every total.',
      unregistered:
        'The client’s register does not list them. Those with a line in the schedule are in the total.',
      unvalued: 'They belong in the total, and have no value yet.',
    },
    standing: 'In this report',
    line: 'Line {{number}}',
    unvalued: 'Unvalued',
    annex: {
      workings: 'Annex: assets valued by their own methods',
      photos: 'Annex: photos',
    },
    perUnit: 'These figures are for one unit. For its quantity of {{quantity}}, the line is {{value}}.',
  },
  schedule: {
    title: 'Schedule of assets',
    continued: '{{name}} (continued)',
    subtotal: 'Subtotal: {{name}}',
    column: {
      quantity: 'Qty',
      value: 'Value',
      orderlyValue: 'Orderly liquidation',
      forcedValue: 'Forced liquidation',
      acquired: 'Acquired',
      cost: 'Unit cost',
      acquisitionIndex: 'Index then',
      currentIndex: 'Index now',
      rate: 'Rate',
      costNew: 'Unit cost new',
      age: 'Age',
      life: 'Life',
      condition: 'Condition',
      salvage: 'Salvage',
      percentGood: 'Percent good',
      functional: 'Func. obs.',
      economic: 'Econ. obs.',
      bookValue: 'Book value',
    },
    amountsIn: 'Amounts in {{currency}} unless marked',
    mark: {
      notInspected: 'Not inspected',
      assumed: 'Assumed condition',
      own: 'The asset’s own figure, or an effective age',
    },
    serial: 'S/N',
    whenBought: 'at age {{age}}, {{condition}}, g₀ = {{percent}} %',
    mean: 'average {{value}}',
    weight: 'weight {{weight}}',
  },
} as const;

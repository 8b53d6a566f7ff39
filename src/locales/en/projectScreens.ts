export const projectScreens = {
  overview: {
    newProject: 'New project',
    details: 'Details',
    titleExample: 'e.g. Monterrey plant',
    tile: { all: 'Assets', unchecked: 'Not inspected', attention: 'Need attention' },
    empty: 'No assets yet',
    emptyHint:
      'Start from the client’s asset register, as a spreadsheet or pasted cells. Then give each class its life, depreciation and price index.',
    addAssets: 'Add assets',
    importRegister: 'Import the register',
    addByHand: 'Add by hand',
    classes: 'Classes',
    noClasses: 'A class holds the life, depreciation and price index that its assets share.',
    addClass: 'Add a class',
    classLimit: 'A project holds at most {{limit}} classes.',
    indices: 'Indices and rates',
    series_one: '{{total}} index',
    series_other: '{{total}} indices',
    working: 'Updating the assets…',
    failed: 'Nothing was changed',
  },
  projectCurrency: {
    oldSeries: 'Price indices stay with {{from}}.',
    newSeries: 'Price indices for {{from}} now apply to {{to}}.',
    oldAdopted_one: '{{total}} adopted value is cleared: enter it again in {{to}}.',
    oldAdopted_other: '{{total}} adopted values are cleared: enter them again in {{to}}.',
    newAdopted_one: 'So does {{total}} adopted value.',
    newAdopted_other: 'So do {{total}} adopted values.',
    oldBook_one: '{{total}} book value is cleared, since it cannot stay in {{from}}.',
    oldBook_other: '{{total}} book values are cleared, since they cannot stay in {{from}}.',
    newBook_one: 'So does {{total}} book value.',
    newBook_other: 'So do {{total}} book values.',
  },
  /** What a project says in place of the string with the same key. */
  ofMany: {
    statements: {
      dateNotPrinted: 'Not printed while the assets are marked as not inspected.',
      inspectionUnsaid: 'Not stated. The report still marks each asset that was not inspected.',
      inspectedMyself: 'I inspected them myself',
    },
    standardText: {
      scopeOfWork:
        'The work was to identify the assets, review the information in this report and estimate their value at the valuation date. Unless stated, it included no tests, dismantling, or check of ownership or debts.',
      depreciatedReplacementCostDefinition:
        'The cost on the valuation date of equivalent new assets, less the value lost to age, wear and obsolescence.',
      orderlyLiquidationDefinition:
        'The likely amount, before selling costs, if the owner must sell the assets as they are and where they are, with reasonable time to find buyers.',
      forcedLiquidationDefinition:
        'The likely amount, before selling costs, if the owner must sell the assets at once, as they are and where they are, as at an auction.',
      incomeNotUsed: 'No income was attributed to the assets on their own.',
      certification:
        'I have no interest in the assets, and expect to have none.\nMy fee does not depend on the value reported.',
    },
    inspected: {
      not: 'The assets were not inspected.',
      plainly: 'The assets were inspected, except those marked otherwise.',
      on: 'The assets were inspected on {{date}}, except those marked otherwise.',
      by: 'Except those marked otherwise, the assets were inspected by {{name}}.',
      byOn: 'Except those marked otherwise, the assets were inspected on {{date}} by {{name}}.',
    },
  },
} as const;

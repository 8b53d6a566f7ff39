export const evidence = {
  evidence: {
    sources: 'Sources of prices, indices and rates',
    item: 'Item',
    figure: 'Figure',
    description: 'Description',
    rate: '{{rate}} {{own}} per {{currency}}',
    ratio: 'Subject ÷ comparable',
    gridHint:
      'Percent good is the share of its new value that an asset keeps. A comparable’s is worked out like the subject’s g below, with the same useful life and salvage. Its adjusted price A is the price used times the factors beneath it, and n is how many enter the mean.',
    logResidualHint:
      'A residual is the price less the fitted price. The largest in proportion to the price are marked in amber.',
    whenBought: '{{step}} when bought',
    obsolescence: 'Obsolescence',
    obsolescenceHint:
      'Each share is taken in turn off a cost method’s depreciated value. It is not taken off market prices, which already hold it.',
    weighted: 'Manual override: the appraiser chose the methods and their weights.',
    weightedAverage: 'Weighted average',
    liquidationHint:
      'A liquidation value is rounded by the same rule as an average, and is never above the final value.',
    adoptedAlone: 'Adopted by the appraiser, with no calculated method beside it',
    noShare: 'Its percentage of the final value has not been given.',
  },
} as const;

export const costs = {
  obsolete: {
    title: 'Obsolescence',
    scope: 'Taken off every depreciated value. Market prices already hold it, so market methods are spared.',
    functionalPercent: 'Functional {{share}}',
    economicPercent: 'Economic {{share}}',
    functionalHint: 'From the asset itself: an outdated design, or higher running costs than a new one',
    economicHint: 'From outside: lower demand, new rules or scarce supplies',
    functionalReason: 'Reason for functional obsolescence',
    economicReason: 'Reason for economic obsolescence',
    inMexicano: 'Método Mexicano has an obsolescence factor of its own. Do not count the same loss twice.',
  },
  indexing: {
    pricePaid: 'The price paid when it was acquired',
    ownIndex: 'Use a price index for {{own}}, the currency of the cost.',
    foreignIndex:
      'Use a price index for {{currency}}, not for {{own}}. The cost is indexed in {{currency}}, then converted at today’s rate.',
    wasBoughtUsed: 'Was it bought used?',
    acquiredLate: 'It was acquired two or more years after it was made, so this needs an answer.',
    usedPrice: 'A used price is first brought back to a new one, so that it is not depreciated twice.',
  },
  sourcesOf: {
    amount: 'Source and date',
    indexation: 'Sources and date',
    life: 'Source',
  },
  lives: {
    remaining: 'Remaining life',
    lookUp: 'Look up',
    title: 'Published useful lives',
    caution: 'Statistical and tax lives are often shorter than working ones.',
    search: 'Search by kind of asset',
    noMatch: 'No class matches. Try a broader word, such as construction, trucks or machinery.',
    table: {
      usBea: 'United States, BEA, 1997',
      clSii: 'Chile, SII, 2002',
      esLis: 'Spain, Ley 27/2014, longest period',
    },
  },
} as const;

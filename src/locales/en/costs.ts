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
  },
} as const;

export const projects = {
  projects: {
    total: 'Total',
    totalling: 'Calculating…',
    lacking_one: '{{name}}, lacking {{total}}',
    lacking_other: '{{name}}, lacking {{total}}',
    assets_one: '{{total}} asset',
    assets_other: '{{total}} assets',
    units_one: '{{total}} unit',
    units_other: '{{total}} units',
    unvalued: '{{total}} unvalued',
    noClass: 'No class',
    unnamedClass: 'Unnamed class',
  },
  sighting: {
    unchecked: 'Not inspected',
    found: 'Found',
    missing: 'Not found',
    excluded: 'Excluded',
  },
  premise: {
    inUse: 'Installed and in use',
    removal: 'For removal',
  },
  lineSource: {
    newValue: 'New value',
    costLines: 'Cost lines',
    indexedCost: 'Indexed cost',
    methods: 'Own methods',
    adopted: 'Adopted value',
  },
} as const;

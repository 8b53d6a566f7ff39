export const rates = {
  rates: {
    title: 'Exchange rates',
    cell: 'Currency of {{label}}: {{currency}}',
    rateOf: 'Exchange rate for {{currency}}',
    direction: 'How many {{own}} 1 {{currency}} buys',
    reading: '1 {{currency}} = {{rate}} {{own}}',
    dateOf: 'Date of the {{currency}} rate',
    sourceOf: 'Source of the {{currency}} rate',
  },
  ownCurrency: {
    hint: 'Values are stated in it',
    question: 'Are the amounts in {{from}} or {{to}}?',
    consequence: 'Amounts marked with another currency keep it. Any exchange rates are cleared.',
    answer: 'They are in {{currency}}',
    old: 'They stay in {{from}}, and are converted at a rate that you enter.',
    new: 'Only the currency was wrong. The same figures now count as {{to}}.',
    oldAdopted: 'The adopted value of {{from}} {{amount}} is cleared: enter it again in {{to}}.',
    newAdopted: 'The adopted value becomes {{to}} {{amount}}.',
    changed: 'Currency changed to {{currency}}',
  },
} as const;

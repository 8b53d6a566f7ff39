export const settings = {
  settings: {
    title: 'Settings',
    noName: 'Your name',
    noNameHint: 'It goes under the signature line',
    printed: 'Printed on reports',
    paper: {
      letter: 'Letter',
      a4: 'A4',
    },
    languageAndNumbers: 'Language and numbers',
    languages: {
      system: 'System',
      en: 'English',
      es: 'Español',
    },
    samples: { _: '1,234.56', ',': '1.234,56' },
    newValuations: 'For new valuations',
    newValuationsHint:
      'Saved valuations keep their own currency and rounding. No saved value changes because Settings did.',
    yourData: 'Your data',
    privacy:
      'Peritia has no account and sends nothing anywhere. Your valuations and photos stay on this device until you share them, apart from your own iPhone or iPad backup. Export them regularly to keep them safe.',
    version: 'Peritia {{version}}',
  },
} as const;

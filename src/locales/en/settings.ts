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
    firm: 'Logo and contact details',
    firmHint: 'A complete valuation keeps the logo and details that it was completed with, on any device.',
    chooseLogo: 'Choose a logo',
    changeLogo: 'Change the logo',
    removeLogo: 'Remove the logo',
    wording: 'Your standard texts',
    wordingHint:
      'New valuations start with these, and saved ones keep their own. A text that you have not edited follows the language.',
    restoreQuestion: 'Restore the standard text?',
    restoreHint: 'Your own text is deleted from Settings. Saved valuations keep theirs.',
    restore: 'Restore',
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

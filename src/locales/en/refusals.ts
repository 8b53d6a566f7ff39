export const refusals = {
  refusal: {
    notAnExport: 'File is not a valuation export. {{cause}}',
    newerExport: 'This file comes from a newer Peritia. Update the app to import it.',
    newerDatabase:
      'Your library was saved by a newer Peritia and has been left untouched. Update the app to open it.',
    openElsewhere: 'Peritia is open in another tab. Close that tab and try again.',
    valuationGone: 'That valuation is no longer in the library.',
    fileTooLarge: 'The file is larger than the limit of {{limit}}.',
    unpacksTooLarge: 'The workbook unpacks to more than the limit of {{limit}}.',
    unclosedQuote: 'A quotation mark on line {{line}} is not closed properly. Correct it and try again.',
    missingColumn: 'No column is set for “{{column}}”.',
    emptyTable: 'There are no rows to read. Copy the cells or choose another file.',
    notATable: 'This file is not a table that Peritia can read. Save it as XLSX, XLS or CSV.',
    webPage:
      'This file is really a web page, and Peritia would misread it. Open it in a spreadsheet program and save it as XLSX.',
    workbookPassword: 'This workbook has a password. Save a copy without one and try again.',
    workbookDamaged:
      'This workbook is damaged or incomplete. Open it in a spreadsheet program and save a new copy.',
    tableTooLong:
      'A table may have at most {{limit}} filled lines in each sheet. Copy the ones you need to a new file.',
    tableTooWide:
      'A table may have at most {{limit}} filled columns in each sheet. Copy the ones you need to a new file.',
    tableTooSpread:
      'This table has too many empty columns between its filled ones. Delete them and try again.',
    lineTooLong: 'Line {{line}} is longer than the limit of {{limit}} characters.',
    tooManyComparables: 'A valuation holds at most {{limit}} comparables.',
    noIndex: 'No index was found. The table needs years or months, each with its figure.',
    percentageChanges:
      'It holds percentage changes, not an index. Download the index itself from the same source.',
    otherFrequency: 'Its figures are by quarter, fortnight or day. Use an index by month or by year.',
    repeatedPeriod: 'It gives two different figures for {{period}}. Keep one and try again.',
    tooManyPoints: 'An index holds at most {{limit}} figures. Copy the periods you need to a new file.',
    photoPermission: 'Peritia is not allowed to use the camera or your photos. Everything else still works.',
    printTimedOut: 'Making the PDF took too long.',
    tooManyPhotos: 'A valuation holds at most {{limit}} photos.',
    tooManyPixels:
      'A picture may have at most {{limit}} megapixels. Use a smaller copy, or a lower resolution in the camera.',
    photoNotDelivered:
      'Peritia was closed while the camera was open, and no photo reached it. If the camera will not open now, restart the app.',
    writeFailed: 'The device could not write to its storage, which may be full.',
    photoUnavailable:
      'The gallery could not deliver all that was chosen. A photo kept only in iCloud needs a connection.',
    notAPicture: 'The file is not a picture that this device can read.',
    diskFull: 'The device’s storage is full. Free some space and try again.',
    unexpected: 'The device reported: {{message}}',
    mergeCurrencies:
      'Your project is in {{mine}} and the file’s is in {{theirs}}. To merge them, put both in the same currency first.',
    mergePhotos:
      'Together, the two versions have more than {{limit}} photos of “{{asset}}”. To merge them, remove some first.',
    mergePastLimit: {
      assets: 'Together, the two versions pass a project’s limit of {{limit}} assets.',
      classes: 'Together, the two versions pass a project’s limit of {{limit}} classes.',
      indexSeries: 'Together, the two versions pass a project’s limit of {{limit}} price indices.',
      exchangeRates: 'Together, the two versions pass a project’s limit of {{limit}} exchange rates.',
    },
    tooManyAssets: 'A project holds at most {{limit}} assets.',
  },
  exportCause: {
    empty: 'It is empty.',
    notJson: 'It is not valid JSON in UTF-8.',
    cutOff: 'It is cut off or damaged.',
    foreign: 'It has no format version or no list of valuations.',
    badField: '{{place}} is missing or not valid.',
    pastLimit: '{{place}} passes the limit of {{limit}}.',
    repeatedId: 'The id {{place}} appears twice.',
    unknownId: '{{place}} names something that its project does not have.',
    missingProject: '{{place}} belongs to a project that is neither in the file nor in the library.',
    mixedPeriods: '{{place}} mixes years and months.',
    missingPhoto: 'The photo {{place}} is missing.',
    notJpeg: 'The photo {{place}} is not a whole JPEG.',
    rewrittenLargeFile:
      'Above {{fileLimit}}, a file must keep the lines that Peritia wrote, each under {{lineLimit}}.',
  },
} as const;

export const register = {
  register: {
    sourceTitle: 'Import the asset register',
    sourceHint:
      'Copy the client’s cells from a spreadsheet, or choose a CSV, TSV, XLSX or XLS file. Only a description is required.',
  },
} as const;

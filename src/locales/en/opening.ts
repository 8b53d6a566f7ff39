export const opening = {
  opening: {
    copying: 'Copying the file…',
    unnamed: 'this file',
    failed: 'The file was not opened',
    drop: {
      export: 'Drop an export here',
      table: 'Drop a table here',
      otherTable: 'Drop another table here',
    },
    dropHint: {
      export: 'Peritia asks before it imports anything.',
      table: 'XLSX, XLS or CSV. You see a preview first.',
      otherTable: 'XLSX, XLS or CSV. It takes the place of the one in this preview.',
    },
    fault: {
      several: 'Several files were dropped. Drop one at a time.',
      folder: 'That is a folder. Open it and drop the file itself.',
      notATable: 'That is not a table in XLSX, XLS or CSV. If it is an export, drop it on the library.',
    },
  },
} as const;

export const merging = {
  incomingFile: {
    question: 'Import {{name}}?',
    hint: 'Its valuations and projects will be added to your library. Nothing of yours is replaced without asking.',
  },
} as const;

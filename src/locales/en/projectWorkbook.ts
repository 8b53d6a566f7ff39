export const projectWorkbook = {} as const;

export const projectReport = {} as const;

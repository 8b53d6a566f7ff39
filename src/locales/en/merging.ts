export const merging = {} as const;

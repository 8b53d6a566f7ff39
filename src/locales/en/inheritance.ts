export const inheritance = {} as const;

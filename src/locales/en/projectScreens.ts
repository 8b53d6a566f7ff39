export const projectScreens = {} as const;

export const projectAssets = {} as const;

export const bodyStats = {} as const;

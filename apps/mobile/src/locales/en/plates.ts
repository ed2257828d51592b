export const plates = {} as const;

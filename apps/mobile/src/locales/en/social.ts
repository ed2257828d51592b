export const social = { someone: 'Someone' } as const;

// PLACEHOLDER
export function useHealthSync(): void {}

/** A phone's bundle holds the readers already. */
export function useReadersPrefetch(): void {}

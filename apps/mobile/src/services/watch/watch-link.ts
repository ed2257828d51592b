// PLACEHOLDER
export interface WatchLink {}

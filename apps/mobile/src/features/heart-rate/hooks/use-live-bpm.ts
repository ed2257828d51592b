// PLACEHOLDER
/** Null with no monitor, and once the last reading is stale. */
export function useLiveBpm(): number | null {
  return null;
}

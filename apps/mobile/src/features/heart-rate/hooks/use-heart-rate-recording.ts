// PLACEHOLDER
export function useHeartRateRecording(): void {}

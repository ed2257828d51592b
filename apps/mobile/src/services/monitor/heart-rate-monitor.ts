// PLACEHOLDER
export interface HeartRateMonitor {}

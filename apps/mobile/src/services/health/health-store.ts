// PLACEHOLDER
export interface HealthStore {}

// PLACEHOLDER
export interface CrashReports {}

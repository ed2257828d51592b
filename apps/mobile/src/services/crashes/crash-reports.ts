/** Errors that nothing catches are reported without a call. */
export interface CrashReports {
  /** Whether this copy of the app sends any. */
  enabled: boolean;
  report(error: unknown): void;
}

export const NO_CRASH_REPORTS: CrashReports = { enabled: false, report() {} };

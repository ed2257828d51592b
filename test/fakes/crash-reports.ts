// PLACEHOLDER
import type { CrashReports } from '@/services/crashes/crash-reports';

export function createFakeCrashReports(): CrashReports {
  return {} as CrashReports;
}

// PLACEHOLDER
import type { CrashReports } from '@/services/crashes/crash-reports';

export function createPlatformCrashReports(): CrashReports {
  return {} as CrashReports;
}

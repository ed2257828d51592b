import {
  NO_CRASH_REPORTS,
  type CrashReports
} from '@/services/crashes/crash-reports';

/** Bugsnag's Expo library cannot load in a browser, where errors only reach the console. */
export function createPlatformCrashReports(): CrashReports {
  return NO_CRASH_REPORTS;
}

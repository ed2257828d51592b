import {
  NO_CRASH_REPORTS,
  type CrashReports
} from '@/services/crashes/crash-reports';
import Bugsnag, { type Event, type NotifiableError } from '@bugsnag/expo';

const CODE_FILE = /\.((js)?bundle|[jt]sx?)\b/;

/** A message can quote anything that the user typed, so a report keeps only what failed and where. */
function strip(event: Event): void {
  for (const error of event.errors) {
    // The stack's text starts with the message, whose lines can pass for frames.
    error.stacktrace = error.stacktrace.filter(
      ({ file }) => CODE_FILE.test(file) && !error.errorMessage.includes(file)
    );
    error.errorMessage = '';
  }

  event.setUser();
  event.device.id = undefined;
}

export function createPlatformCrashReports(
  apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY
): CrashReports {
  if (!apiKey) {
    return NO_CRASH_REPORTS;
  }

  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    // All metadata: a thrown value that is not an Error is copied there whole.
    redactedKeys: [/^/],
    onError: strip
  });

  return {
    enabled: true,
    report: error =>
      client.notify(error as NotifiableError, event => {
        event.severity = 'error';
      })
  };
}

export function createFakeCrashReports() {
  const reported: unknown[] = [];

  return {
    enabled: true,
    reported,
    report: (error: unknown) => void reported.push(error)
  };
}

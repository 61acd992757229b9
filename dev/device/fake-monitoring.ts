export function createFakeMonitoring() {
  const reportedErrors: unknown[] = [];
  return { reportedErrors, reportError: (error: unknown) => void reportedErrors.push(error) };
}

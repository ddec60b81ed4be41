/** Returns a rejection handler for background work, which has no screen to report to and is retried on its next trigger. */
export function reportFailure(operation: string): (error: unknown) => void {
  return (error) => console.warn(`Reminders: ${operation} failed`, error);
}

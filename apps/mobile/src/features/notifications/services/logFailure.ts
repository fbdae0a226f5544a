/** For a call to the notification system that no screen waits for, and that the next refresh repeats. */
export function logFailure(error: unknown): void {
  console.warn('PushGateway call failed', error);
}

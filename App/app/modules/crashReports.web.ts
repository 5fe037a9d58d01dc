// The browser talks to its own server only, so errors go no further than its console.
export function startCrashReports(): void {}

export function reportError(error: unknown): void {
  console.error(error);
}

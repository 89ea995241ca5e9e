/** Returns `instant` in UTC with whole seconds, such as 2024-10-08T23:00:00Z. */
export function formatInstant(instant: Date): string {
  return instant.toISOString().replace(/\.\d+Z$/, 'Z');
}

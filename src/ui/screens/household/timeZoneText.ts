/** `America/New_York` becomes `New York`. An `Etc/` id is kept whole, because the sign in its name is inverted. */
export function getTimeZoneName(timeZone: string): string {
  if (timeZone.startsWith('Etc/')) return timeZone;
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

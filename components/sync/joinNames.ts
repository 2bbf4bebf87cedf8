/** ["Logbook", "Health", "Strava"] → "Logbook, Health and Strava". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: readonly string[]): string {
  if (names.length <= 1) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names[names.length - 1]}`;
}

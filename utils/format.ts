import { countTenths, truncateToInteger } from '@/utils/math';

/** Shown in place of a figure that has no value. */
export const NO_VALUE = '–';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** 42195 → "42,195" */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** 1396.6 → "1,396": whole metres, truncated as on the monitor. */
export function formatMeters(distanceM: number): string {
  return formatInteger(truncateToInteger(distanceM));
}

/** 2000 → "2,000 m" */
export function formatDistance(distanceM: number): string {
  return `${formatMeters(distanceM)} m`;
}

/** 298.7 → "4:58", 5168 → "1:26:08" */
export function formatDuration(durationS: number): string {
  const wholeSeconds = truncateToInteger(durationS);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = padTwoDigits(wholeSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** 418 → "6:58.0" */
export function formatPreciseDuration(durationS: number): string {
  return `${formatDuration(durationS)}.${countTenths(durationS) % 10}`;
}

/** 104.5 → "1:44.5". A pace of null or 0 means that no distance was covered. */
export function formatPace(pace: number | null): string {
  return pace ? formatPreciseDuration(pace) : NO_VALUE;
}

/** (1, "row") → "1 row", (1200, "row") → "1,200 rows" */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that have a value with a middle dot. */
export function joinDetails(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** ["Logbook", "Health", "Strava"] → "Logbook, Health and Strava". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: readonly string[]): string {
  if (names.length <= 1) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names[names.length - 1]}`;
}

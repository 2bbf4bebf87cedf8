/** 1.6 → "1.6 s slower", -0.5 → "0.5 s faster", 0 → "On target" */
export function formatPaceDifference(differenceS: number): string {
  if (differenceS === 0) return 'On target';
  return `${Math.abs(differenceS).toFixed(1)} s ${differenceS > 0 ? 'slower' : 'faster'}`;
}

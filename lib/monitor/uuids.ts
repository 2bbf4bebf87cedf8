/** The `xxxx` in the PM5's UUIDs, `ce06xxxx-43e5-11e4-916c-0800200c9a66`. */
export const CHARACTERISTIC_IDS = {
  machineType: '0016',
  csafeRequest: '0021',
  csafeResponse: '0022',
  status: '0031',
  paceStatus: '0032',
  intervalStatus: '0033',
  sampleRate: '0034',
  stroke: '0035',
  strokePower: '0036',
  split: '0037',
  splitAverages: '0038',
  summary: '0039',
  summaryDetails: '003a',
  forceCurve: '003d',
} as const;

export const ADVERTISED_SERVICE_IDS = ['0000', '0010'];

/** "0031" → "ce060031-43e5-11e4-916c-0800200c9a66" */
export function getMonitorUuid(shortId: string): string {
  return `ce06${shortId}-43e5-11e4-916c-0800200c9a66`;
}

import type { UnitSystem } from '@/types/settings';
import { isInRange, normalizeInput, type ParseResult } from '@/utils/parseInput';
import { KILOGRAMS_PER_POUND } from '@/utils/units';

const WEIGHT_PATTERN = /^(\d+(?:[.,]\d{0,2})?) ?(?:(kg|lb)s?)?$/;

const KILOGRAMS = { symbol: 'kg', kilogramsPerUnit: 1, minimum: 20, maximum: 300 };
const POUNDS = { symbol: 'lb', kilogramsPerUnit: KILOGRAMS_PER_POUND, minimum: 44, maximum: 662 };

/** Kilograms from "82.5" or "82,5" in `units`, or in the unit that the text itself names. */
export function parseWeight(input: string, units: UnitSystem): ParseResult {
  const [, amountText = '', symbol] = WEIGHT_PATTERN.exec(normalizeInput(input)) ?? [];
  const isMetric = symbol === undefined ? units === 'metric' : symbol === KILOGRAMS.symbol;
  const unit = isMetric ? KILOGRAMS : POUNDS;
  const amount = Number(amountText.replace(',', '.'));
  return isInRange(amount, unit)
    ? { value: amount * unit.kilogramsPerUnit }
    : { error: `Enter a weight from ${unit.minimum} to ${unit.maximum} ${unit.symbol}.` };
}

import { maxBy } from 'es-toolkit/array/maxBy';
import { round } from 'es-toolkit/math/round';

import type { Pet } from '../pet';
import { type Metric, type MetricType, type MetricUnit, MG_PER_DL_PER_MMOL_PER_L } from './metric';

/** `factor` converts to the type's base unit. `decimalPlaces` applies to computed values, never to typed ones. */
const UNITS: Record<MetricUnit, { factor: number; decimalPlaces: number }> = {
  kg: { factor: 1, decimalPlaces: 2 },
  lb: { factor: 0.45359237, decimalPlaces: 2 },
  mL: { factor: 1, decimalPlaces: 0 },
  'mg/dL': { factor: 1, decimalPlaces: 0 },
  'mmol/L': { factor: MG_PER_DL_PER_MMOL_PER_L, decimalPlaces: 1 },
};

/** Regions whose glucose meters usually show mmol/L. */
const MMOL_REGION_CODES = 'AU CA CH CN CZ DK FI GB HK HU IE MY NL NO NZ RU SE SG SK UA ZA'.split(' ');

export function roundForUnit(value: number, unit: MetricUnit | null): number {
  return round(value, unit ? UNITS[unit].decimalPlaces : 0);
}

/** Returns the value as typed when `unit` is the entry's own: 7.6 mmol/L is 7.6, or 137 in mg/dL. */
export function getValueInUnit(metric: Pick<Metric, 'value' | 'unit'>, unit: MetricUnit | null): number {
  if (!metric.unit || !unit || metric.unit === unit) return metric.value;
  return roundForUnit((metric.value * UNITS[metric.unit].factor) / UNITS[unit].factor, unit);
}

/** Weight uses the pet's unit. Glucose uses the unit of the entry saved last, or else the one usual in `regionCode`. */
export function getPreferredUnit(
  type: MetricType,
  pet: Pet,
  metrics: Metric[],
  regionCode: string | null,
): MetricUnit | null {
  if (type === 'weight') return pet.weightUnit;
  if (type === 'water_ml') return 'mL';
  if (type !== 'glucose') return null;
  const newestFirst = metrics.filter((metric) => metric.type === type).reverse();
  const lastSaved = maxBy(newestFirst, ({ updatedAt }) => updatedAt);
  return lastSaved?.unit ?? (MMOL_REGION_CODES.includes(regionCode ?? '') ? 'mmol/L' : 'mg/dL');
}

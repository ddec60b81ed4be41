import { LIMITS } from '../fields';
import type { Plan } from '../plans';
import type { Medication } from './medication';

/** Stock arithmetic is exact to 3 decimal places: 1 minus seven times 0.1 is 0.3. */
export function roundQuantity(quantity: number): number {
  return Math.round(quantity * 1000) / 1000;
}

/** Adds `quantity`, which may be negative, keeping the result in [0, `LIMITS.quantity`]. */
export function addStock(stockCount: number, quantity: number): number {
  return Math.min(LIMITS.quantity, Math.max(0, roundQuantity(stockCount + roundQuantity(quantity))));
}

export function isLowStock({ stockCount, refillThreshold }: Medication): boolean {
  return stockCount !== null && refillThreshold !== null && stockCount <= refillThreshold;
}

/** Raises the alert once per crossing of the threshold, and rearms it when the stock is above the threshold. */
export function updateRefillAlert(medication: Medication, plan: Plan): Medication {
  if (!isLowStock(medication)) return { ...medication, isRefillAlertActive: false };
  if (medication.isRefillAlertActive || !plan.hasRefillAlerts) return medication;
  return { ...medication, isRefillAlertActive: true, refillAlertCount: medication.refillAlertCount + 1 };
}

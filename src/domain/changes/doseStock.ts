import { type DoseEntry, listAdministeredEntries } from '../doses/doseEntry';
import { addStock, roundQuantity } from '../medications/stock';

interface StockUpdate {
  stockCount: number | null;
  /** `entriesAfter` with their `stockDeducted` brought up to date. */
  entries: DoseEntry[];
}

/** Returns the stock that the entry `logId` uses: 60 of a planned 100 mL uses 60% of `unitsPerDose`. */
function getStockUsed(entries: DoseEntry[], logId: string): number {
  const entry = listAdministeredEntries(entries).find((candidate) => candidate.logId === logId);
  return entry ? roundQuantity((entry.unitsPerDose * entry.amount) / entry.doseAmount) : 0;
}

/**
 * Makes the stock follow a change to the ordered entries of one dose. An entry whose use has changed returns what it
 * had actually deducted, then deducts its new use, as far as the stock allows. A part that the stock did not cover at
 * the time is never taken from a later refill.
 */
export function updateDoseStock(
  stockCount: number | null,
  entriesBefore: DoseEntry[],
  entriesAfter: DoseEntry[],
): StockUpdate {
  const hasChangedUse = ({ logId }: DoseEntry): boolean =>
    getStockUsed(entriesBefore, logId) !== getStockUsed(entriesAfter, logId);

  let remainingStock = entriesBefore
    .filter(hasChangedUse)
    .reduce((stock, { stockDeducted }) => addStock(stock, stockDeducted), stockCount ?? 0);
  const entries = entriesAfter.map((entry) => {
    if (!hasChangedUse(entry)) return entry;
    const stockUsed = getStockUsed(entriesAfter, entry.logId);
    const addedUse = Math.max(0, stockUsed - getStockUsed(entriesBefore, entry.logId));
    const stockDeducted =
      stockCount === null ? 0 : Math.min(remainingStock, stockUsed, roundQuantity(entry.stockDeducted + addedUse));
    remainingStock = addStock(remainingStock, -stockDeducted);
    return { ...entry, stockDeducted };
  });
  return { stockCount: stockCount === null ? null : remainingStock, entries };
}

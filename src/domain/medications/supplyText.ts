import type { Supply } from '../doses/supply';
import { formatCount, type Formatter } from '../format';
import type { Schedule } from './schedule';

/** Returns null when the stock is counted in something else than `doseUnit`, such as tablets for a dose in mg. */
function getStockUnit({ doseAmount, unitsPerDose, doseUnit }: Schedule): string | null {
  return unitsPerDose === doseAmount ? doseUnit : null;
}

/** `28 tablets`, or `28` when the stock has no known unit. */
export function formatStock(quantity: number, schedule: Schedule, formatter: Formatter): string {
  const stockUnit = getStockUnit(schedule);
  return stockUnit === null ? formatter.formatNumber(quantity) : formatter.formatAmount(quantity, stockUnit);
}

/** The plural unit beside a stock field, such as `tablets`. */
export function getStockUnitLabel(schedule: Schedule, formatter: Formatter): string {
  return formatStock(2, schedule, formatter).replace(/^2 ?/, '');
}

/** `12 days left`. Returns null when the supply is unknown. */
export function describeSupply(supply: Supply): string | null {
  switch (supply.kind) {
    case 'unknown':
      return null;
    case 'days':
      return supply.daysLeft === 0 ? 'Not enough for today' : `${formatCount(supply.daysLeft, 'day')} left`;
    case 'doses':
      return supply.dosesLeft === 0 ? 'Not enough for a dose' : `${formatCount(supply.dosesLeft, 'dose')} left`;
    case 'wholeCourse':
      return 'Enough for the course';
    case 'overOneYear':
      return 'Over a year left';
  }
}

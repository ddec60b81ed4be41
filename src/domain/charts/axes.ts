import { range as createRange } from 'es-toolkit/math/range';

import type { Formatter } from '../format';
import { formatSeconds, LEVEL_LABELS } from '../metrics/metricText';
import { hasLevels, type MetricSeries } from '../metrics/series';
import { type DateRange, getInstantMs, listDates } from '../time';

export interface Tick {
  /** A value on the value axis, or an instant on the time axis. */
  position: number;
  label: string;
}

export interface ValueAxis {
  min: number;
  max: number;
  ticks: Tick[];
}

const MAX_VALUE_INTERVAL_COUNT = 4;
const DURATION_STEPS_SEC = [5, 10, 15, 30, 60, 120, 300, 600, 900];
const DAY_STEPS = [1, 2, 3, 7, 14, 21, 28];
const MAX_DAYS_WITH_DAY_TICKS = 120;
const HOUR_STEPS = [3, 6, 12];
/** The weight axis spans at least this part of the highest value, so that scale noise looks flat. */
const MIN_WEIGHT_SPAN_RATIO = 0.1;

/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
}

function createValueAxis(low: number, high: number, step: number, formatLabel: (value: number) => string): ValueAxis {
  const firstIndex = Math.floor(low / step);
  const lastIndex = Math.max(firstIndex + 1, Math.ceil(high / step));
  return {
    min: firstIndex * step,
    max: lastIndex * step,
    ticks: createRange(firstIndex, lastIndex + 1).map((index) => ({
      position: index * step,
      label: formatLabel(index * step),
    })),
  };
}

/** The axis starts at 0, except for weight, where a small change matters. */
export function getValueAxis({ type, points }: MetricSeries, formatter: Formatter): ValueAxis {
  if (hasLevels(type)) {
    const ticks = LEVEL_LABELS.map((label, position) => ({ position, label }));
    return { min: -0.4, max: LEVEL_LABELS.length - 0.6, ticks };
  }
  if (points.length === 0) return { min: 0, max: 1, ticks: [0, 0.5, 1].map((position) => ({ position, label: '' })) };

  const high = points.reduce((highest, { value }) => Math.max(highest, value), 0);
  const minStep = high / MAX_VALUE_INTERVAL_COUNT;
  if (type === 'seizure') {
    return createValueAxis(0, high, DURATION_STEPS_SEC.find((step) => step >= minStep) ?? minStep, formatSeconds);
  }
  if (type !== 'weight') {
    return createValueAxis(0, high, getRoundStep(Math.max(1, minStep)), formatter.formatNumber);
  }
  const low = points.reduce((lowest, { value }) => Math.min(lowest, value), high);
  const padding = Math.max(0, high * MIN_WEIGHT_SPAN_RATIO - (high - low)) / 2;
  const step = getRoundStep((high - low + 2 * padding) / MAX_VALUE_INTERVAL_COUNT);
  const decimalPlaces = Math.max(0, -Math.floor(Math.log10(step)));
  return createValueAxis(low - padding, high + padding, step, (value) =>
    value.toFixed(decimalPlaces).replace('.', formatter.locale.decimalSeparator),
  );
}

/** Labels hours for one day, then days counted back from the last one, then months. */
export function listTimeTicks(range: DateRange, maxTickCount: number, formatter: Formatter): Tick[] {
  const { timeZone } = formatter;
  const dates = listDates(range);
  if (dates.length === 1) {
    const hourStep = HOUR_STEPS.find((step) => 24 / step <= maxTickCount) ?? 12;
    return createRange(hourStep, 24, hourStep).map((hour) => {
      const time = `${String(hour).padStart(2, '0')}:00`;
      return { position: getInstantMs(range.startDate, time, timeZone), label: formatter.formatLocalTime(time) };
    });
  }

  const dayStep = DAY_STEPS.find((step) => dates.length / step <= maxTickCount);
  if (dayStep && dates.length <= MAX_DAYS_WITH_DAY_TICKS) {
    return dates
      .filter((_, index) => (dates.length - 1 - index) % dayStep === 0)
      .map((date) => ({ position: getInstantMs(date, '12:00', timeZone), label: formatter.formatDate(date, 'short') }));
  }

  const monthStarts = dates.filter((date) => date.endsWith('-01'));
  const monthStep = Math.ceil(monthStarts.length / (maxTickCount + 1));
  return monthStarts
    .filter((_, index) => (monthStarts.length - 1 - index) % monthStep === 0)
    .map((date) => ({ position: getInstantMs(date, '00:00', timeZone), label: formatter.formatDate(date, 'month') }));
}

import { round } from 'es-toolkit/math';
import { type HouseholdData, listMembers, listPets, mergeDocuments } from '../../src/domain/householdData';
import { CONDITION_METRICS, type Metric, type MetricType } from '../../src/domain/metrics/metric';
import type { Pet } from '../../src/domain/pet';
import { getInstantMs, getLocalDate, listDates, type LocalTime } from '../../src/domain/time';
import { buildMetric } from '../testing/fixtures';
import type { Random } from './random';

type Reading = Partial<Metric> & { time: LocalTime };
type ReadingGenerator = (pet: Pet, ageDays: number, random: Random) => Reading[];

const GLUCOSE_CURVE: [LocalTime, number][] = [
  ['06:50', 285],
  ['09:00', 220],
  ['11:00', 150],
  ['13:00', 112],
  ['15:00', 158],
  ['17:00', 225],
  ['18:50', 272],
];

const generateLevel: ReadingGenerator = (_pet, _ageDays, random) =>
  random.isDrawn(30) ? [{ time: '20:30', value: random.pickItem([1, 2, 2, 2, 2, 2, 3]), unit: null }] : [];

/** Each returns the readings of the day that lies `ageDays` before today. */
const READING_GENERATORS: Record<MetricType, ReadingGenerator> = {
  weight({ species, weightUnit, conditions }, ageDays, random) {
    if (ageDays % 7 !== 1) return [];
    const catWeight = conditions.includes('diabetes') ? 5.6 : 3.7;
    const ratio = 1 + ageDays / 5000 + random.getInteger(-8, 8) / 1000;
    return [{ time: '09:15', value: round((species === 'dog' ? 58 : catWeight) * ratio, 2), unit: weightUnit }];
  },
  water_ml: (_pet, _ageDays, random) =>
    random.isDrawn(75) ? [{ time: '21:00', value: random.getInteger(19, 29) * 10, unit: 'mL' }] : [],
  glucose(_pet, ageDays, random) {
    const isCurveDay = ageDays % 21 === 3;
    const points = isCurveDay ? GLUCOSE_CURVE : GLUCOSE_CURVE.slice(0, random.isDrawn(50) ? 1 : 0);
    const offset = Math.min(60, ageDays / 2);
    return points.map(([time, value]) => ({
      time,
      value: round(value + offset + random.getInteger(-25, 25)),
      unit: 'mg/dL',
    }));
  },
  seizure(_pet, ageDays, random) {
    const times = ageDays % 92 === 12 ? ['04:40', '16:05'] : ['23:10'];
    if (ageDays % 46 !== 12 && !random.isDrawn(1.5)) return [];
    return times.map((time) => ({
      time,
      value: 1,
      unit: null,
      durationSec: random.getInteger(25, 170),
      severity: random.pickItem(['mild', 'mild', 'moderate', 'severe']),
      note: random.pickItem(['While asleep', 'Unsteady for ten minutes afterwards', null]),
    }));
  },
  appetite: generateLevel,
  urine: generateLevel,
  vomiting: (_pet, _ageDays, random) =>
    random.isDrawn(9) ? [{ time: '13:45', value: random.pickItem([1, 1, 2]), unit: null }] : [],
};

/** Adds readings of every metric in each pet's templates, from the household's creation until `nowMs`. */
export function addMetricHistory(data: HouseholdData, nowMs: number, random: Random): HouseholdData {
  const { id: householdId, timeZone, createdAt } = data.household;
  const userIds = listMembers(data).map(({ userId }) => userId);
  const dates = listDates({ startDate: getLocalDate(createdAt, timeZone), endDate: getLocalDate(nowMs, timeZone) });

  function generateMetrics(pet: Pet, type: MetricType): Metric[] {
    return dates.flatMap((date, dateIndex) =>
      READING_GENERATORS[type](pet, dates.length - 1 - dateIndex, random).map(({ time, ...fields }) => {
        const recordedAt = getInstantMs(date, time, timeZone);
        const id = `${pet.id}-${random.getInteger(0, 2 ** 48).toString(36)}`;
        const byUserId = random.pickItem(userIds);
        return buildMetric({
          ...fields,
          id,
          householdId,
          petId: pet.id,
          type,
          recordedAt,
          updatedAt: recordedAt,
          byUserId,
        });
      }),
    );
  }

  const metrics = listPets(data).flatMap((pet) => {
    const types = new Set(pet.conditions.flatMap((condition) => CONDITION_METRICS[condition]));
    return [...types].flatMap((type) => generateMetrics(pet, type));
  });
  return mergeDocuments(data, { metrics: metrics.filter(({ recordedAt }) => recordedAt <= nowMs) });
}

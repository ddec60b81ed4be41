import { uniq } from 'es-toolkit/array';
import { doseEntrySchema, listAdministeredEntries } from '../../src/domain/doses/doseEntry';
import { listSlots } from '../../src/domain/doses/slots';
import { listMedications, listMembers, listPets } from '../../src/domain/householdData';
import { getCurrentSchedule } from '../../src/domain/medications/medication';
import { scheduleSchema } from '../../src/domain/medications/schedule';
import { metricFieldsSchema, metricTypeSchema } from '../../src/domain/metrics/metric';
import { parseInstant, TIME_ZONE } from '../testing/fixtures';
import { generateHousehold } from './generateHousehold';

const nowMs = parseInstant('2027-03-20 08:10');
const data = generateHousehold({ nowMs });
const entries = Object.values(data.doseEntriesByDate).flat();
const metrics = Object.values(data.metricsByMonth).flat();

it('returns the same household for the same options', () => {
  expect(generateHousehold({ nowMs, historyDays: 20 })).toEqual(generateHousehold({ nowMs, historyDays: 20 }));
});

it('has a valid schedule of every repeat rule', () => {
  const repeats = listMedications(data).map(
    (medication) => scheduleSchema.parse(getCurrentSchedule(medication)).repeat,
  );

  expect(uniq(repeats).sort()).toEqual(['asNeeded', 'daily', 'everyN', 'monthly', 'taper', 'weekdays']);
});

it('has valid readings of every metric type', () => {
  const types = metrics.map((metric) => metricFieldsSchema.parse(metric).type);

  expect(uniq(types).sort()).toEqual([...metricTypeSchema.options].sort());
});

it('has given, skipped and twice-given doses', () => {
  const outcomes = entries.map((entry) => doseEntrySchema.parse(entry).answer ?? entry.action);

  expect(uniq(outcomes).sort()).toEqual(['given', 'givenToo', 'sameDose', 'skipped']);
});

it('deducts one dose of stock for an administered entry', () => {
  const insulinEntries = (data.doseEntriesByDate['2027-03-20'] ?? []).filter(({ doseUnit }) => doseUnit === 'unit');

  expect(listAdministeredEntries(insulinEntries).map(({ stockDeducted }) => stockDeducted)).toEqual([2.5]);
});

it('records nothing after nowMs', () => {
  const instants = [...entries.map(({ actedAt }) => actedAt), ...metrics.map(({ recordedAt }) => recordedAt)];

  expect(Math.max(...instants)).toBeLessThanOrEqual(nowMs);
});

it('scales the large household to 10 members, 30 pets and about 90 doses a day', () => {
  const largeData = generateHousehold({ size: 'large', nowMs, historyDays: 7 });
  const slots = listMedications(largeData).flatMap((medication) => listSlots(medication, '2027-03-19', TIME_ZONE));

  expect([listMembers(largeData).length, listPets(largeData).length, slots.length]).toEqual([10, 30, 90]);
});

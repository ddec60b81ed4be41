import {
  buildChange,
  buildDoseTimes,
  buildHouseholdData,
  buildMedication,
  buildMembership,
  buildMetric,
  buildPet,
  commitChange,
  LOCALE,
  MEMBER_ID,
  parseInstant,
  TIME_ZONE,
} from '../../../dev/testing/fixtures';
import { logDoses } from '../../../dev/testing/logDoses';
import { createFormatter } from '../format';
import type { HouseholdData } from '../householdData';
import { getEffectiveFrom } from '../medications/medication';
import type { Schedule } from '../medications/schedule';
import { buildReport } from './buildReport';
import { markup } from './markup';
import { getReportContent, isReportEmpty } from './reportContent';

const formatter = createFormatter(LOCALE, TIME_ZONE);
const RANGE = { startDate: '2027-03-01', endDate: '2027-03-10' };
const NOW_MS = parseInstant('2027-03-10 08:00');

function getContent(data: HouseholdData, pet = buildPet()) {
  return getReportContent(data, { pet, range: RANGE, nowMs: NOW_MS }, formatter);
}

function editSchedule(data: HouseholdData, time: string, schedule: Partial<Schedule>) {
  const effectiveFrom = getEffectiveFrom(parseInstant(time), TIME_ZONE);
  const draft = {
    type: 'updateMedication',
    medicationId: 'medication-1',
    fields: {},
    schedule,
    effectiveFrom,
  } as const;
  return commitChange(data, buildChange(draft, effectiveFrom.instantMs));
}

describe('markup', () => {
  it('escapes text in elements, attributes and arrays, and nested markup only once', () => {
    const text = `<"&'>`;

    expect(String(markup`<p title="${text}">${[markup`<b>${text}</b>`, 0, false, null]}</p>`)).toBe(
      '<p title="&lt;&quot;&amp;&#39;&gt;"><b>&lt;&quot;&amp;&#39;&gt;</b>0</p>',
    );
  });
});

describe('getReportContent', () => {
  it('counts an unanswered second log apart from a confirmed second dose, and no dose that is still due', () => {
    const data = logDoses(buildHouseholdData(), [
      { slot: '2027-03-01 07:00' },
      { slot: '2027-03-01 07:00', userId: MEMBER_ID },
      { slot: '2027-03-02 07:00' },
      { slot: '2027-03-02 07:00', userId: MEMBER_ID, answer: 'givenToo' },
      { slot: '2027-03-03 07:00', action: 'skipped' },
      { slot: '2027-03-03 07:00', userId: MEMBER_ID, answer: 'givenToo' },
    ]);

    expect(getContent(data).medications).toMatchObject([
      { givenCount: 3, skippedCount: 0, notLoggedCount: 15, givenTwiceCount: 1, unconfirmedTwiceCount: 1 },
    ]);
  });

  it('dates each edit within the range and names the dosing that it replaced', () => {
    const earlier = editSchedule(buildHouseholdData(), '2027-02-20 12:00', { times: buildDoseTimes('07:00') });
    const data = editSchedule(editSchedule(earlier, '2027-03-04 12:00', { doseAmount: 2.5 }), '2027-03-08 12:00', {
      active: false,
    });

    expect(getContent(data).changes.map(({ date, text }) => [date, text])).toEqual([
      ['2027-03-04', 'Changed to 2.5 units daily at 07:00 (was 2 units daily at 07:00)'],
      ['2027-03-08', 'Stopped'],
    ]);
  });

  it('lists the steps of a taper, except those after it was stopped', () => {
    const phase = {
      times: buildDoseTimes('08:00'),
      repeat: 'daily',
      everyN: null,
      weekdays: null,
      lengthDays: 3,
    } as const;
    const phases = [3, 2, 1].map((doseAmount) => ({ ...phase, doseAmount, unitsPerDose: doseAmount }));
    const medication = buildMedication({}, { repeat: 'taper', times: [], phases, startDate: '2027-03-02' });
    const data = editSchedule(buildHouseholdData({ medications: [medication] }), '2027-03-06 12:00', { active: false });

    expect(getContent(data).changes.map(({ date, text }) => [date, text])).toEqual([
      ['2027-03-02', 'Started: 3 units daily at 08:00, phase 1 of 3'],
      ['2027-03-05', 'Taper step: 2 units daily at 08:00 for 3 days'],
      ['2027-03-06', 'Stopped'],
    ]);
  });

  it('keeps the logged doses of a deleted medication', () => {
    const logged = logDoses(buildHouseholdData(), [{ slot: '2027-03-01 07:00' }]);
    const data = commitChange(logged, buildChange({ type: 'deleteMedication', medicationId: 'medication-1' }, NOW_MS));

    expect(getContent(data).medications).toMatchObject([{ status: 'stopped', givenCount: 1 }]);
  });

  it('is empty when a template has no entries and nothing was scheduled', () => {
    const content = getContent(buildHouseholdData({ medications: [] }), buildPet({ conditions: ['diabetes'] }));

    expect(isReportEmpty(content)).toBe(true);
  });
});

describe('buildReport', () => {
  it("keeps users' text as text in every field", () => {
    const text = '<x-tag>';
    const pet = buildPet({ name: text });
    const recordedAt = parseInstant('2027-03-01 09:00');
    const household = buildHouseholdData({
      pets: [pet],
      memberships: [buildMembership({ displayName: text })],
      medications: [buildMedication({ name: text }, { doseUnit: text })],
      metrics: [buildMetric({ type: 'glucose', value: 120, unit: 'mg/dL', recordedAt, note: text })],
    });
    const data = logDoses(household, [{ slot: '2027-03-01 07:00', note: text }]);

    const { html } = buildReport(getContent(data, pet), text, formatter);

    expect(html).not.toContain(text);
    expect(html).toContain('Given by &lt;x-tag&gt; at 07:00, 2 &lt;x-tag&gt;. Note: &lt;x-tag&gt;');
  });

  it.each([
    ['Miso', 'Miso'],
    [' ../Mr. Tom/Cat: "2" ', 'Mr-Tom-Cat-2'],
    ['Zoë 小花', 'Zoë-小花'],
    ['🐱', 'Pet'],
  ])('names the file of %j with %s', (name, expectedPrefix) => {
    const { fileName } = buildReport(getContent(buildHouseholdData(), buildPet({ name })), '', formatter);

    expect(fileName).toBe(`${expectedPrefix}-report-2027-03-01-to-2027-03-10.pdf`);
  });

  it.each([
    ['US', 612, 792],
    ['DE', 595, 842],
    [null, 595, 842],
  ])('uses the paper size of region %s', (regionCode, widthPoints, heightPoints) => {
    const report = buildReport(
      getContent(buildHouseholdData()),
      '',
      createFormatter({ ...LOCALE, regionCode }, TIME_ZONE),
    );

    expect(report).toMatchObject({ widthPoints, heightPoints });
    expect(report.html).toContain(`size: ${widthPoints}pt ${heightPoints}pt`);
  });
});

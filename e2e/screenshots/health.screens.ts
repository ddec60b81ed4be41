import { mergeDocuments, type HouseholdData } from '../../src/domain/householdData';
import { addDays } from '../../src/domain/time';
import {
  createHousehold,
  createTypicalHousehold,
  getTestInstantMs,
  type Phone,
  saveScreenshots,
  test,
  TEST_DATE,
} from '../support';
import { getButton, getTextbox, openPet, pressButtons, selectRadio, waitForHistory } from '../support/pets';

const LONG_NAME = 'Sir Bartholomew Fluffington of Wimbledon';

function lengthenNames(data: HouseholdData): HouseholdData {
  const rename = <Document extends { name: string }>(document: Document): Document =>
    ['Miso', 'Insulin'].includes(document.name) ? { ...document, name: LONG_NAME } : document;
  return mergeDocuments(data, {
    pets: Object.values(data.pets).map(rename),
    medications: Object.values(data.medications).map(rename),
  });
}

/** The screens show two months of doses, and a whole year takes long to write and download. */
function dropOldDoses(data: HouseholdData): HouseholdData {
  const recentDays = Object.entries(data.doseEntriesByDate).filter(([date]) => date >= addDays(TEST_DATE, -62));
  return { ...data, doseEntriesByDate: Object.fromEntries(recentDays) };
}

async function saveSection(phone: Phone, buttonName: string, name: string): Promise<void> {
  await getButton(phone, buttonName).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await saveScreenshots(phone, name);
}

async function scrollDown({ page }: Phone, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('health records of a year', async ({ openPhone }) => {
  test.slow();
  const { owner } = await createTypicalHousehold({ historyDays: 365 }, dropOldDoses);
  const phone = await openPhone({ user: owner });
  await openPet(phone, 'Miso');
  await waitForHistory(phone);
  await saveSection(phone, 'Log metric', 'health-sections');

  await pressButtons(phone, 'Glucose');
  await phone.page.getByRole('img', { name: /^Glucose chart/ }).click();
  await saveScreenshots(phone, 'health-glucose-month');
  await selectRadio(phone, 'Year');
  await saveScreenshots(phone, 'health-glucose-year');
  await selectRadio(phone, 'Day');
  await scrollDown(phone, 260);
  await saveScreenshots(phone, 'health-glucose-curve');
  await pressButtons(phone, 'Back', 'Water');
  await saveScreenshots(phone, 'health-water');
  await pressButtons(phone, 'Back', 'Appetite');
  await saveScreenshots(phone, 'health-appetite');

  await pressButtons(phone, 'Back', 'Log metric');
  await getTextbox(phone, 'Glucose').fill('900');
  await pressButtons(phone, 'Save');
  await saveScreenshots(phone, 'health-log-glucose-error');
  await pressButtons(phone, 'Close', 'Discard', 'Templates');
  await saveScreenshots(phone, 'health-templates');
  await pressButtons(phone, 'Back', 'Export report');
  await saveScreenshots(phone, 'health-report');

  await pressButtons(phone, 'Back', 'Back', 'Bruno', 'Seizures');
  await selectRadio(phone, 'Year');
  await saveScreenshots(phone, 'health-seizures');
  await pressButtons(phone, 'Log seizure', 'Start timer');
  await phone.setClock(getTestInstantMs('08:03') + 24_000);
  await saveScreenshots(phone, 'health-seizure-timer');
  await pressButtons(phone, 'Stop timer');
  await saveScreenshots(phone, 'health-log-seizure');
  await pressButtons(phone, 'Close', 'Back');
  await saveSection(phone, 'Open timer', 'health-seizure-unsaved');
  await pressButtons(phone, 'Full history');
  await saveScreenshots(phone, 'health-history');
  await pressButtons(phone, 'Previous month');
  await phone.page
    .getByRole('button', { name: /Some given$/ })
    .first()
    .click();
  await scrollDown(phone, 200);
  await saveScreenshots(phone, 'health-history-day');
});

test('health records on Free', async ({ openPhone }) => {
  const { owner } = await createHousehold({
    tier: 'free',
    pets: [
      { conditions: ['diabetes'], metrics: [{ type: 'glucose', value: 7.6, unit: 'mmol/L', note: 'Before food' }] },
    ],
  });
  const phone = await openPhone({ user: owner });
  await openPet(phone, 'Miso');
  await saveSection(phone, 'Log metric', 'health-free-sections');
  await pressButtons(phone, 'Glucose');
  await saveScreenshots(phone, 'health-free-one-entry');
  await pressButtons(phone, 'Back', 'Weight');
  await saveScreenshots(phone, 'health-free-empty');
  await pressButtons(phone, 'Log weight');
  await selectRadio(phone, 'Water');
  await saveScreenshots(phone, 'health-free-log-locked');
  await pressButtons(phone, 'Close', 'Back', 'Templates');
  await saveScreenshots(phone, 'health-free-templates');
  await pressButtons(phone, 'Back', 'Export report');
  await saveScreenshots(phone, 'health-free-report');
  await pressButtons(phone, 'Back', 'Full history');
  await saveScreenshots(phone, 'health-free-history', { isFullLength: true });
});

test('the entry forms of the other metrics', async ({ openPhone }) => {
  const { owner } = await createHousehold({
    pets: [{ conditions: ['hyperthyroidism'], metrics: [{ type: 'weight', value: 4.2, unit: 'kg' }] }],
  });
  const phone = await openPhone({ user: owner });
  await openPet(phone, 'Miso');
  await pressButtons(phone, 'Weight', 'Edit: .*');
  await saveScreenshots(phone, 'health-log-edit');
  await pressButtons(phone, 'Close', 'Log weight');
  for (const label of ['Appetite', 'Vomiting']) {
    await selectRadio(phone, label);
    await saveScreenshots(phone, `health-log-${label.toLowerCase()}`);
  }
});

test('health records without data, rights or a pet', async ({ openPhone }) => {
  const { owner, member, data } = await createHousehold({ members: [{}, {}], pets: [{ conditions: ['epilepsy'] }] });
  const phone = await openPhone({ user: member });
  await openPet(phone, 'Miso');
  await pressButtons(phone, 'Templates');
  await saveScreenshots(phone, 'health-state-read-only');
  await pressButtons(phone, 'Back', 'Export report');
  await phone.setOffline(true);
  await saveScreenshots(phone, 'health-state-report-empty');
  await pressButtons(phone, 'Back', 'Full history', 'Previous month');
  await phone.evaluate(({ client }) => client.store.setState({ isHistoryComplete: false }));
  await saveScreenshots(phone, 'health-state-history-error');
  await phone.setOffline(false);

  const ownerPhone = await openPhone({ user: owner });
  const [petId = ''] = Object.keys(data.pets);
  await ownerPhone.evaluate(({ client }, id) => client.submitChange({ type: 'deletePet', petId: id }), petId);
  await phone.page.getByRole('heading', { name: 'This pet was deleted' }).waitFor();
  await saveScreenshots(phone, 'health-state-pet-deleted');
});

test('health records with large text', async ({ openPhone }) => {
  const { owner } = await createTypicalHousehold({}, lengthenNames);
  const phone = await openPhone({ user: owner, display: 'smallWithLargeText' });
  await openPet(phone, LONG_NAME);
  await saveSection(phone, 'Weight', 'health-large-sections');
  await pressButtons(phone, 'Glucose');
  await selectRadio(phone, 'Day');
  await saveScreenshots(phone, 'health-large-curve', { isFullLength: true });
  await pressButtons(phone, 'Log glucose');
  await saveScreenshots(phone, 'health-large-log', { isFullLength: true });
  await pressButtons(phone, 'Close', 'Back', 'Templates');
  await saveScreenshots(phone, 'health-large-templates', { isFullLength: true });
  await pressButtons(phone, 'Back', 'Export report');
  await saveScreenshots(phone, 'health-large-report', { isFullLength: true });
  await pressButtons(phone, 'Back', 'Full history');
  await saveScreenshots(phone, 'health-large-history', { isFullLength: true });
});

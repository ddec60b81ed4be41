import type { AppState } from '../../src/data/appState';
import { addDays } from '../../src/domain/time';
import { createHousehold, type Phone, saveScreenshots, test, TEST_DATE } from '../support';
import { getDoseButton } from '../support/doses';
import { getButton, getTextbox, openPet, pressButtons, waitForHistory } from '../support/pets';

/** Sets a state that the app passes through too quickly to capture. */
function setAppState(phone: Phone, state: Partial<AppState>): Promise<void> {
  return phone.evaluate(({ client }, patch) => client.store.setState(patch), state);
}

test('tabs before the first sync', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createHousehold()).owner });
  await waitForHistory(phone);
  // Without a connection no snapshot arrives to end the state.
  await phone.setOffline(true);
  await phone.page.getByText("You're offline").waitFor();
  for (const tab of ['Today', 'Pets', 'Household'] as const) {
    await phone.openTab(tab);
    await setAppState(phone, { isFirstSyncComplete: false, isOffline: false });
    await saveScreenshots(phone, `${tab.toLowerCase()}-loading`);
    await setAppState(phone, { isOffline: true });
    await saveScreenshots(phone, `${tab.toLowerCase()}-first-sync-offline`);
  }
});

test('a member loses "Can edit" while an editor is open', async ({ openPhone }) => {
  const { owner, member } = await createHousehold({ members: [{}, { canEdit: true }], pets: [{ medications: [{}] }] });
  const ana = await openPhone({ user: owner });
  const ben = await openPhone({ user: member });
  const setCanEdit = (canEdit: boolean) =>
    ana.evaluate(({ client }, grant) => client.setMemberCanEdit(grant.userId, grant.canEdit), {
      userId: member.id,
      canEdit,
    });
  await openPet(ben, 'Miso');
  await pressButtons(ben, 'Edit pet');
  await setCanEdit(false);
  await ben.page.getByText('To save, ask the owner').waitFor();
  await saveScreenshots(ben, 'pet-editor-read-only');

  await setCanEdit(true);
  await pressButtons(ben, 'Back', 'Insulin', 'Edit medication');
  await getTextbox(ben, 'Amount').fill('3');
  await setCanEdit(false);
  await ben.page.getByText('To save, ask the owner').waitFor();
  await saveScreenshots(ben, 'medication-editor-read-only');
});

test('a report that loads, fails and exports', async ({ openPhone }) => {
  const { owner } = await createHousehold({ historyDays: 5, pets: [{ medications: [{}] }] });
  const phone = await openPhone({ user: owner });
  await waitForHistory(phone);
  await openPet(phone, 'Miso');
  await pressButtons(phone, 'Export report');
  await setAppState(phone, { isHistoryComplete: false });
  await saveScreenshots(phone, 'health-state-report-loading');
  await setAppState(phone, { isHistoryComplete: true });

  await phone.evaluate(({ client }) => {
    client.dependencies.pdfExporter.sharePdf = () => Promise.reject(new Error('No space left on device'));
  });
  await pressButtons(phone, 'Export PDF');
  await phone.page.getByText("The PDF couldn't be created").waitFor();
  await saveScreenshots(phone, 'health-state-report-failed');

  await phone.evaluate(({ client }) => {
    client.dependencies.pdfExporter.sharePdf = () => new Promise(() => undefined);
  });
  await pressButtons(phone, 'Export PDF');
  await getButton(phone, 'Preparing PDF…').waitFor();
  await saveScreenshots(phone, 'health-state-report-exporting');
});

test('records that are loading or unavailable', async ({ openPhone }) => {
  const { owner } = await createHousehold({ historyDays: 20, pets: [{ medications: [{}] }] });
  const phone = await openPhone({ user: owner });
  const saveHistoryStates = async (name: string): Promise<void> => {
    await setAppState(phone, { isHistoryComplete: false, isOffline: false });
    await saveScreenshots(phone, `${name}-loading`);
    await setAppState(phone, { isOffline: true });
    await saveScreenshots(phone, `${name}-error`);
    await setAppState(phone, { isHistoryComplete: true });
  };
  await waitForHistory(phone);
  await phone.setOffline(true);
  await pressButtons(phone, 'Go to an earlier day');
  await phone.pickValue(addDays(TEST_DATE, -10));
  await saveScreenshots(phone, 'today-earlier-day-missed');
  await saveHistoryStates('today-earlier-day');
  await getDoseButton(phone, 'Details', 'Insulin for Miso at 7:00 AM').click();
  await saveHistoryStates('dose');
  await pressButtons(phone, 'Close');
  await openPet(phone, 'Miso');
  await pressButtons(phone, 'Weight');
  await saveHistoryStates('health-metric');
});

test('a dose whose medication is deleted', async ({ openPhone }) => {
  const { owner, data } = await createHousehold({ pets: [{ medications: [{}] }] });
  const phone = await openPhone({ user: owner });
  await getDoseButton(phone, 'Details', 'Insulin for Miso at 7:00 AM').click();
  const [medicationId = ''] = Object.keys(data.medications);
  await phone.evaluate(
    ({ client }, id) => client.submitChange({ type: 'deleteMedication', medicationId: id }),
    medicationId,
  );
  await phone.page.getByText('No longer scheduled').waitFor();
  await saveScreenshots(phone, 'dose-removed');
});

test('the error boundary', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createHousehold()).owner });
  await waitForHistory(phone);
  // Creating the formatter for an invalid languageTag throws during render.
  await phone.evaluate(({ client: { store } }) =>
    store.setState(({ locale }) => ({ locale: { ...locale, languageTag: '?' } })),
  );
  await phone.page.getByText('Something went wrong').waitFor();
  await saveScreenshots(phone, 'error-boundary');
});

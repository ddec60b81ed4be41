import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestClientOptions } from '../../../../dev/testing/createTestClient';
import { commitLog, getDose, getMedication } from '../../../../dev/testing/doseFixtures';
import {
  buildChange,
  buildHousehold,
  buildHouseholdData,
  buildLogDraft,
  buildMedication,
  buildPet,
  MEMBER_ID,
  OWNER_ID,
  parseInstant,
} from '../../../../dev/testing/fixtures';
import { listAnnouncements } from '../../../../dev/testing/listAnnouncements';
import { pressButton } from '../../../../dev/testing/pressButton';
import { getRouteName, renderScreen } from '../../../../dev/testing/renderScreen';
import type { Notice } from '../../../data/appState';
import { getCurrentSchedule } from '../../../domain/medications/medication';

jest.useFakeTimers();

const MORNING_DOSE = 'Insulin for Miso at 07:00';
const baseData = buildHouseholdData();
const morningDose = getDose(baseData, '2027-03-08 07:00');

async function renderToday(options: TestClientOptions = {}) {
  const { client } = await renderScreen('Today', undefined, { nowMs: parseInstant('2027-03-08 08:02'), ...options });
  return client;
}

describe('logging', () => {
  it('confirms Given with a haptic and an announcement', async () => {
    const client = await renderToday();
    const playHaptic = jest.spyOn(client.dependencies.system, 'playSuccessHaptic');

    await pressButton(`Given: ${MORNING_DOSE}`);

    expect(await screen.findByText('Given by Ana at 08:02')).toBeOnTheScreen();
    expect(playHaptic).toHaveBeenCalledTimes(1);
    expect(listAnnouncements()).toContain('Insulin given to Miso');
  });

  it('tells a screen reader that a logged dose is not synced yet', async () => {
    await renderToday();

    await pressButton(`Given: ${MORNING_DOSE}`);

    expect(screen.getByHintText('Not synced yet')).toHaveAccessibleName('Given by Ana at 08:02');
  });

  it('keeps the logged dose on the next-dose card, so a second tap finds no button', async () => {
    const medications = [buildMedication(), buildMedication({ id: 'medication-2', name: 'Gabapentin' })];
    await renderToday({ data: buildHouseholdData({ medications }) });

    await pressButton('Given, next dose: Insulin for Miso');
    expect(screen.queryByRole('button', { name: /^Given, next dose/ })).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(1500));
    expect(screen.getByRole('button', { name: 'Given, next dose: Gabapentin for Miso' })).toBeOnTheScreen();
  });

  it('reopens the dose on Undo in the toast', async () => {
    await renderToday();
    await pressButton(`Skip: ${MORNING_DOSE}`);

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: `Given: ${MORNING_DOSE}` })).toBeOnTheScreen();
  });

  it('logs nothing when the question about an early dose is cancelled', async () => {
    const client = await renderToday({ data: commitLog(baseData, morningDose, '2027-03-08 07:02', MEMBER_ID) });

    await pressButton('Given: Insulin for Miso at 19:00');
    expect(screen.getByText('This dose is due at 19:00, in 10 h 58 min. Last given 1 h ago by Ben.')).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(client.store.getState().pendingChanges).toEqual([]);
  });

  it('leaves the dose due, and says so, when storage fails', async () => {
    const client = await renderToday();
    client.dependencies.storage.shouldFail = () => true;

    await pressButton(`Given: ${MORNING_DOSE}`);

    expect(await screen.findByText(/This phone couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `Given: ${MORNING_DOSE}` })).toBeOnTheScreen();
  });

  it('logs an earlier day at its scheduled time, not now', async () => {
    await renderToday();
    await act(async () => void fireEvent.press(screen.getByRole('radio', { name: 'Friday, March 5: 2 missed' })));

    await pressButton(`Given: ${MORNING_DOSE}`);
    await pressButton('Save');

    expect(await screen.findByText('Given by Ana at 07:00')).toBeOnTheScreen();
  });
});

describe('dose details', () => {
  it('counts a dose that one member skipped and another gave as given', async () => {
    const data = commitLog(baseData, morningDose, '2027-03-08 07:05', OWNER_ID, { action: 'skipped' });
    const client = await renderToday({ data, userId: MEMBER_ID });

    await pressButton(/^Details: Insulin for Miso at 07:00/);
    await pressButton('I gave it');
    await pressButton('Save');

    expect(client.store.getState().pendingChanges).toMatchObject([{ payload: { answer: 'givenAfterSkip' } }]);
    expect(screen.getByRole('button', { name: `Details: ${MORNING_DOSE}, 2 units, Given` })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Skipped by Ana at 07:05. Given by Ben at 08:02' })).toBeOnTheScreen();
  });

  it('lets the author correct the amount', async () => {
    await renderToday({ data: commitLog(baseData, morningDose, '2027-03-08 07:05') });
    await pressButton(/^Details: Insulin for Miso at 07:00/);

    await pressButton('Edit');
    fireEvent.changeText(screen.getByLabelText('Amount'), '1 1/2');
    await pressButton('Save');

    expect(await screen.findByText('1.5 of 2 units')).toBeOnTheScreen();
  });

  it('asks before discarding a typed note', async () => {
    await renderToday();
    await pressButton(/^Details: Insulin for Miso at 07:00/);
    await pressButton('Log a different time or amount');
    await act(async () => void fireEvent.changeText(screen.getByLabelText('Note'), 'Ate late'));

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ate late');
  });

  it('restarts an every-N-days count from the day the dose was given', async () => {
    const data = buildHouseholdData({
      medications: [
        buildMedication({}, { repeat: 'everyN', everyN: 7, times: [{ doseTimeId: 't0700', time: '07:00' }] }),
      ],
    });
    const client = await renderToday({ data: commitLog(data, getDose(data, '2027-03-05 07:00'), '2027-03-08 07:30') });

    await pressButton(/^Details: Insulin/);
    await pressButton('Restart the count');

    expect(await screen.findByText('Count restarted. Next dose: Mon, Mar 15')).toBeOnTheScreen();
    expect(getCurrentSchedule(getMedication(client.store.getState().data ?? data)).anchorDate).toBe('2027-03-08');
  });
});

describe('states', () => {
  it('shows no dose before the first sync is complete', async () => {
    const client = await renderToday();

    await act(async () => client.store.setState({ isFirstSyncComplete: false }));

    expect(screen.getByText('Loading your household')).toBeOnTheScreen();
    expect(screen.queryByText('Insulin')).toBeNull();
  });

  it('does not say "all done" over a missed dose', async () => {
    const data = commitLog(baseData, getDose(baseData, '2027-03-08 19:00'), '2027-03-08 19:00');

    await renderToday({ data, nowMs: parseInstant('2027-03-08 20:00') });

    expect(screen.getByText('1 dose not logged')).toBeOnTheScreen();
  });
});

describe('banners', () => {
  it('asks the second member about a dose logged twice, until "Same dose"', async () => {
    const data = commitLog(
      commitLog(baseData, morningDose, '2027-03-08 07:02', MEMBER_ID),
      morningDose,
      '2027-03-08 07:20',
    );
    await renderToday({ data });
    expect(screen.getByText('Logged twice: Insulin for Miso')).toBeOnTheScreen();

    await pressButton('Same dose');

    expect(screen.queryByText('Logged twice: Insulin for Miso')).toBeNull();
  });

  it('lets the other member dismiss a dose logged twice', async () => {
    const firstLogData = commitLog(baseData, morningDose, '2027-03-08 07:02');
    await renderToday({ data: commitLog(firstLogData, morningDose, '2027-03-08 07:20', MEMBER_ID) });

    await pressButton('Dismiss: Logged twice: Insulin for Miso');

    expect(screen.queryByText('Logged twice: Insulin for Miso')).toBeNull();
  });

  it('names the day of a dose that was logged twice before today', async () => {
    const data = commitLog(
      commitLog(baseData, morningDose, '2027-03-08 07:02'),
      morningDose,
      '2027-03-08 07:20',
      MEMBER_ID,
    );

    await renderToday({ data, nowMs: parseInstant('2027-03-10 08:02') });

    expect(screen.getByText('Logged twice: Insulin for Miso (Mon, Mar 8)')).toBeOnTheScreen();
  });

  it('says which dose log was refused, and why', async () => {
    const client = await renderToday();
    const change = buildChange(buildLogDraft(morningDose), morningDose.scheduledAt);
    const notice: Notice = {
      id: 'notice-1',
      createdAt: 0,
      kind: 'refused',
      change,
      reason: 'petNotFound',
      subjectName: 'Insulin',
    };

    await act(async () => client.store.setState({ notices: [notice] }));

    expect(screen.getByText("Your dose log for Insulin wasn't saved")).toBeOnTheScreen();
    expect(screen.getByText('You logged it as given on Mar 8, 07:00. That pet has been deleted.')).toBeOnTheScreen();
  });

  it('announces a warning that appears while Today is open', async () => {
    const client = await renderToday();

    await act(async () => client.store.setState({ notificationPermission: 'denied' }));

    expect(listAnnouncements()).toContain('Reminders are off');
  });

  it('opens Welcome from an expired sign-in', async () => {
    const client = await renderToday();
    await act(async () => client.store.setState({ isSessionExpired: true }));

    await pressButton('Sign in again');

    expect(getRouteName()).toBe('Welcome');
  });

  it('keeps doses loggable over a plan limit', async () => {
    const data = buildHouseholdData({
      households: [buildHousehold({ tier: 'free' })],
      pets: [buildPet(), buildPet({ id: 'pet-2' })],
    });
    await renderToday({ data });

    await pressButton(`Given: ${MORNING_DOSE}`);

    expect(screen.getByText("Over the Free plan's pet limit")).toBeOnTheScreen();
    expect(screen.getByText('Given by Ana at 08:02')).toBeOnTheScreen();
  });

  it('does not mention a home time zone that this phone does not know', async () => {
    const data = buildHouseholdData({ households: [buildHousehold({ timeZone: 'America/Unknown_City' })] });

    await renderToday({ data });

    expect(screen.getByRole('button', { name: `Given: ${MORNING_DOSE}` })).toBeOnTheScreen();
    expect(screen.queryByText('This phone is in a different time zone')).toBeNull();
  });

  it('mentions a different time zone until it is dismissed', async () => {
    await renderToday({ timeZone: 'Europe/London' });

    await pressButton('Dismiss: This phone is in a different time zone');

    expect(screen.queryByText('This phone is in a different time zone')).toBeNull();
  });
});
